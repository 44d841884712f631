import { t } from "@lingui/core/macro";
import { Tabs } from "expo-router/js-tabs";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "@/components/basics/Icon";
import { usePalette } from "@/hooks/use-styles";
import { font, size, textStyles } from "@/theme/tokens";

export function TabNavigator() {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const tabs = [
    { name: "index", title: t`Today`, icon: "sunny" },
    { name: "tasks", title: t`Tasks`, icon: "checkmark-circle" },
    { name: "calendar", title: t`Calendar`, icon: "calendar" },
    { name: "diary", title: t`Diary`, icon: "book" },
    { name: "notes", title: t`Notes`, icon: "document-text" },
  ] as const;

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: palette.quietText,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: { ...textStyles.caption, fontFamily: font.medium, fontWeight: "normal" },
        tabBarStyle: { elevation: 0, height: size.tabBar + insets.bottom },
      }}
    >
      {tabs.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={24}
                tone={focused ? "accent" : "quietText"}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
