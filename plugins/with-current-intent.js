const { withMainActivity } = require("expo/config-plugins");

const { insertCode } = require("./insert-code");

const CODE_BLOCKS = [
  {
    tag: "import-intent",
    anchor: /^import android\.os\./,
    code: "import android.content.Intent",
  },
  {
    tag: "store-new-intent",
    anchor: /override fun onCreate\(/,
    code: `
  override fun onNewIntent(intent: Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }`,
  },
  {
    tag: "clear-restored-link",
    anchor: /super\.onCreate\(/,
    code: `
    val isFromRecents = (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromRecents) intent.data = null`,
  },
];

/**
 * The router takes its first route from the activity's intent. Android restores a destroyed
 * activity with its original intent, and delivers a widget's or shortcut's link to `onNewIntent`
 * before JavaScript listens. Without this code, the old link would open instead of the new one.
 */
module.exports = function withCurrentIntent(config) {
  return withMainActivity(config, (modConfig) => {
    for (const block of CODE_BLOCKS) insertCode(modConfig.modResults, block);
    return modConfig;
  });
};
