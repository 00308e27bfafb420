-- The centre is left out on purpose: a person's leave cannot overlap anywhere.
ALTER TABLE requests ADD CONSTRAINT requests_leave_no_overlap
  EXCLUDE USING gist (requester WITH =, daterange(leave_from, leave_to, '[]') WITH &&)
  WHERE (kind = 'leave' AND status IN ('pending', 'approved'));
--> statement-breakpoint
-- A person has one balance wherever they take their leave. This gives only
-- totals, and only for the current centre's members: one of them, or all.
CREATE FUNCTION leave_days_used(in_year integer, person uuid)
RETURNS TABLE (user_id uuid, type text, taken integer, pending integer)
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT r.requester, r.payload ->> 'type',
    count(*) FILTER (WHERE r.status = 'approved')::integer,
    count(*) FILTER (WHERE r.status = 'pending')::integer
  FROM memberships m
  JOIN requests r ON r.requester = m.user_id
  CROSS JOIN jsonb_array_elements_text(r.counted_days) counted
  WHERE m.centre_id = (SELECT current_centre())
    AND (person IS NULL OR m.user_id = person)
    AND (m.active OR r.centre_id = m.centre_id)
    AND r.kind = 'leave' AND r.status IN ('pending', 'approved')
    AND daterange(r.leave_from, r.leave_to, '[]')
      && daterange(make_date(in_year, 1, 1), make_date(in_year + 1, 1, 1))
    AND starts_with(counted, in_year::text)
  GROUP BY 1, 2
$$;
--> statement-breakpoint
-- Someone on leave is away from every centre. This says when, and never why.
CREATE FUNCTION members_away(first_day date, last_day date)
RETURNS TABLE (id uuid, user_id uuid, full_name text, status text, "from" text, "to" text, elsewhere boolean)
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT r.id, u.id, u.full_name, r.status::text,
    r.payload ->> 'from', r.payload ->> 'to', r.centre_id <> m.centre_id
  FROM memberships m
  JOIN users u ON u.id = m.user_id
  JOIN requests r ON r.requester = m.user_id
  WHERE m.centre_id = (SELECT current_centre()) AND m.active
    AND r.kind = 'leave' AND r.status IN ('pending', 'approved')
    AND daterange(r.leave_from, r.leave_to, '[]') && daterange(first_day, last_day, '[]')
  ORDER BY r.leave_from, r.id
$$;
