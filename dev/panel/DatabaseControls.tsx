import { MIGRATION_SCRIPTS } from "@/db/migrate";

import { alterDatabaseAndRestart } from "../ports/database-file";

const SCRIPT_BY_LABEL = {
  "Damage it":
    "PRAGMA writable_schema = ON; UPDATE sqlite_schema SET sql = 'CREATE TABLE (' WHERE name = 'tasks'",
  "Mark as from a newer version": `PRAGMA user_version = ${MIGRATION_SCRIPTS.length + 1}`,
  "Mark as from this version": `PRAGMA user_version = ${MIGRATION_SCRIPTS.length}`,
};

export function DatabaseControls() {
  return (
    <fieldset>
      <legend>Database</legend>
      {Object.entries(SCRIPT_BY_LABEL).map(([label, script]) => (
        <button key={label} onClick={() => alterDatabaseAndRestart(script)}>
          {label}
        </button>
      ))}
    </fieldset>
  );
}
