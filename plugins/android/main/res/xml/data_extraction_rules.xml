<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. -->
<data-extraction-rules>
  <!-- A backup over 25 MB is skipped entirely, so images and snapshots stay out. -->
  <cloud-backup disableIfNoEncryptionCapabilities="true">
    <include domain="file" path="SQLite/do-list-diary.db" />
    <include domain="file" path="SQLite/do-list-diary.db-wal" />
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="." />
    <include domain="database" path="." />
    <include domain="sharedpref" path="." />
  </device-transfer>
</data-extraction-rules>
