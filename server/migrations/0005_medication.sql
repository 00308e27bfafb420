REVOKE UPDATE ON dose_records, medication_versions FROM santun_app;
--> statement-breakpoint
GRANT UPDATE (replaced_at) ON medication_versions TO santun_app;
