-- An amendment changes what an entry says, never whose it is or when it was made.
REVOKE UPDATE ON care_entries FROM santun_app;
--> statement-breakpoint
GRANT UPDATE (
  version, struck, changed_in, kind, occurred_at, meal, detail, volume_ml,
  weight_kg, remark
) ON care_entries TO santun_app;
--> statement-breakpoint
REVOKE UPDATE ON care_task_ticks FROM santun_app;
