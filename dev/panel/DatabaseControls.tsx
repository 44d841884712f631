import { alterDatabaseAndRestart } from "../ports/database-file";

const DAMAGE_SCRIPT =
  "PRAGMA writable_schema = ON; UPDATE sqlite_schema SET sql = 'CREATE TABLE (' WHERE name = 'tasks'";
const NEWER_VERSION_SCRIPT = "PRAGMA user_version = 9999";

export function DatabaseControls() {
  return (
    <fieldset>
      <legend>Database</legend>
      <button onClick={() => alterDatabaseAndRestart(DAMAGE_SCRIPT)}>Damage it</button>
      <button onClick={() => alterDatabaseAndRestart(NEWER_VERSION_SCRIPT)}>
        Mark as from a newer version
      </button>
    </fieldset>
  );
}
