REVOKE UPDATE ON incidents, incident_entries, incident_photos FROM santun_app;
--> statement-breakpoint
-- An amendment changes what a report says, never whose it is or when it was made.
GRANT UPDATE (
  version, struck, signed_version, kind, occurred_at, place, harm,
  circumstances, description, actions, action_note, told
) ON incidents TO santun_app;
--> statement-breakpoint
-- A photo is evidence. Its foreign key keeps it from being deleted, and this from being replaced.
REVOKE UPDATE ON files FROM santun_app;
--> statement-breakpoint
GRANT UPDATE (attached_to) ON files TO santun_app;
