REVOKE UPDATE ON incidents, incident_entries, incident_photos FROM santun_app;
--> statement-breakpoint
-- An amendment changes what a report says, never whose it is or when it was made.
GRANT UPDATE (
  version, struck, signed_version, kind, occurred_at, place, harm,
  circumstances, description, actions, action_note, told
) ON incidents TO santun_app;
