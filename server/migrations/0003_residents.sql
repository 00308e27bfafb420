ALTER TABLE resident_absences ADD CONSTRAINT resident_absences_no_overlap
  EXCLUDE USING gist (resident_id WITH =, kind WITH =, tstzrange(starts_at, ends_at) WITH &&);
--> statement-breakpoint
GRANT DELETE ON files, payslips TO santun_app;
