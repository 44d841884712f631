<?xml version="1.0" encoding="utf-8"?>
<!-- Android 9 to 11: the policy of data_extraction_rules.xml in the older format. -->
<full-backup-content>
  <include domain="file" path="SQLite/do-list-diary.db" requireFlags="clientSideEncryption" />
  <include domain="file" path="SQLite/do-list-diary.db-wal" requireFlags="clientSideEncryption" />
  <include domain="file" path="." requireFlags="deviceToDeviceTransfer" />
  <include domain="database" path="." requireFlags="deviceToDeviceTransfer" />
  <include domain="sharedpref" path="." requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
