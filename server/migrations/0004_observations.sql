REVOKE UPDATE ON amendments FROM santun_app;
--> statement-breakpoint
-- An amendment changes what a record says, never whose it is or when it was made.
REVOKE UPDATE ON notes, vital_readings FROM santun_app;
--> statement-breakpoint
GRANT UPDATE (version, struck, type, body) ON notes TO santun_app;
--> statement-breakpoint
GRANT UPDATE (
  version, struck, taken_at, systolic, diastolic, spo2, temp_c, pulse,
  glucose_mmol, resp_rate, on_oxygen, consciousness, flagged, news2
) ON vital_readings TO santun_app;
