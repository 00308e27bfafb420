-- A former member's leave is told too where it excuses one of their shifts here.
CREATE OR REPLACE FUNCTION members_away(first_day date, last_day date)
RETURNS TABLE (id uuid, user_id uuid, full_name text, status text, "from" text, "to" text, elsewhere boolean)
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT r.id, u.id, u.full_name, r.status::text,
    r.payload ->> 'from', r.payload ->> 'to', r.centre_id <> m.centre_id
  FROM memberships m
  JOIN users u ON u.id = m.user_id
  JOIN requests r ON r.requester = m.user_id
  WHERE m.centre_id = (SELECT current_centre())
    AND r.kind = 'leave' AND r.status IN ('pending', 'approved')
    AND daterange(r.leave_from, r.leave_to, '[]') && daterange(first_day, last_day, '[]')
    AND (m.active OR EXISTS (
      SELECT FROM shifts s
      WHERE s.centre_id = m.centre_id AND s.user_id = m.user_id
        AND s.day BETWEEN r.leave_from AND r.leave_to
    ))
  ORDER BY r.leave_from, r.id
$$;
