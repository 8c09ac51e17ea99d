// A trigger, so that it also sees a sermon archived by another device.
export default [
  `CREATE TRIGGER remember_status AFTER UPDATE OF status ON sermons
   WHEN new.status = 'archived' AND old.status <> 'archived'
   BEGIN
     INSERT INTO local_values (name, value)
     VALUES ('status_before_archive.' || old.id, json_quote(old.status))
     ON CONFLICT (name) DO UPDATE SET value = excluded.value;
   END`,
];
