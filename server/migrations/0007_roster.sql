-- Neither constraint names the centre: nobody works in two places at once.
ALTER TABLE shifts ADD CONSTRAINT shifts_no_overlap
  EXCLUDE USING gist (user_id WITH =, tstzrange("start", "end") WITH &&);
--> statement-breakpoint
-- An open record holds only its first moment, so that a phone which was offline
-- for days can still deliver a shift from before the person's latest.
ALTER TABLE attendance ADD CONSTRAINT attendance_no_overlap
  EXCLUDE USING gist (
    user_id WITH =,
    (CASE WHEN clock_out IS NULL THEN tstzrange(clock_in, clock_in, '[]')
      ELSE tstzrange(clock_in, clock_out) END) WITH &&
  ) WHERE (NOT voided);
--> statement-breakpoint
GRANT DELETE ON shifts TO santun_app;
--> statement-breakpoint
-- The caller's open record, at whichever centre it is.
CREATE FUNCTION own_open_attendance()
RETURNS TABLE (id uuid, centre_id uuid, centre_name text, clock_in timestamptz)
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN QUERY
    SELECT a.id, a.centre_id, c.name, a.clock_in
    FROM attendance a JOIN centres c ON c.id = a.centre_id
    WHERE a.user_id = current_user_id() AND a.clock_out IS NULL;
END $$;
--> statement-breakpoint
-- Closes the caller's open record, wherever it is, for that centre's office to fix.
CREATE FUNCTION close_own_forgotten_attendance(moment timestamptz) RETURNS void
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
  UPDATE attendance
  SET clock_out = greatest(clock_in, moment), overran = true, version = version + 1
  WHERE user_id = current_user_id() AND clock_out IS NULL
$$;
--> statement-breakpoint
-- When the caller next clocked in after a moment, at any centre.
CREATE FUNCTION own_next_clock_in(moment timestamptz)
RETURNS TABLE (clock_in timestamptz)
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN QUERY
    SELECT a.clock_in
    FROM memberships m JOIN attendance a USING (centre_id, user_id)
    WHERE m.user_id = current_user_id() AND a.day >= moment::date - 1
      AND a.clock_in > moment AND a.clock_out > a.clock_in AND NOT a.voided
    ORDER BY a.clock_in LIMIT 1;
END $$;
--> statement-breakpoint
-- Totals for this centre's members over every centre, and nothing of where or when.
CREATE FUNCTION rostered_workloads(first_day date, last_day date)
RETURNS TABLE (user_id uuid, minutes integer, days integer)
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN QUERY
    SELECT here.user_id,
      (extract(epoch FROM sum(s."end" - s."start")) / 60)::integer,
      count(DISTINCT s.day)::integer
    FROM memberships here
    JOIN memberships anywhere ON anywhere.user_id = here.user_id
    JOIN shifts s ON s.centre_id = anywhere.centre_id AND s.user_id = here.user_id
    WHERE here.centre_id = (SELECT current_centre()) AND here.active
      AND s.day BETWEEN first_day AND last_day
    GROUP BY here.user_id;
END $$;
--> statement-breakpoint
-- The days on which one of this centre's members has a published shift at any
-- centre, or had one until a moment. It says nothing of where.
CREATE FUNCTION rostered_days(person uuid, first_day date, last_day date, vacated_since timestamptz)
RETURNS TABLE (day text)
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT DISTINCT to_char(s.day, 'YYYY-MM-DD')
  FROM memberships here
  JOIN memberships anywhere ON anywhere.user_id = here.user_id
  JOIN (
    SELECT centre_id, user_id, day FROM shifts WHERE published
    UNION ALL
    SELECT centre_id, user_id, day FROM vacated_shifts WHERE vacated_at >= vacated_since
  ) s ON s.centre_id = anywhere.centre_id AND s.user_id = here.user_id
  WHERE here.centre_id = (SELECT current_centre()) AND here.user_id = person
    AND s.day BETWEEN first_day AND last_day
$$;
