-- Neither constraint names the centre: nobody works in two places at once.
ALTER TABLE shifts ADD CONSTRAINT shifts_no_overlap
  EXCLUDE USING gist (user_id WITH =, tstzrange("start", "end") WITH &&);
--> statement-breakpoint
ALTER TABLE attendance ADD CONSTRAINT attendance_no_overlap
  EXCLUDE USING gist (user_id WITH =, tstzrange(clock_in, clock_out) WITH &&);
--> statement-breakpoint
GRANT DELETE ON shifts, attendance TO santun_app;
