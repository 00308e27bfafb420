REVOKE UPDATE ON audit_events FROM santun_app;
--> statement-breakpoint
GRANT DELETE ON attempts, invitations, outbox, sessions, setup_links TO santun_app;
--> statement-breakpoint
CREATE FUNCTION own_memberships()
RETURNS TABLE (centre_id uuid, centre_name text, state text, timezone text, role text)
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT c.id, c.name, c.state, c.timezone, m.role::text
  FROM memberships m JOIN centres c ON c.id = m.centre_id
  WHERE m.user_id = current_user_id() AND m.active
  ORDER BY c.name
$$;
--> statement-breakpoint
-- Whoever holds an invitation's code is not yet a member of its centre.
CREATE FUNCTION centre_of_invitation(hash text) RETURNS TABLE (centre_id uuid)
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT i.centre_id FROM invitations i WHERE i.code_hash = hash
$$;
--> statement-breakpoint
-- The people at the caller's other managed centres who have never worked at this one.
CREATE FUNCTION colleagues_elsewhere()
RETURNS TABLE (user_id uuid, full_name text, email text, centre_name text)
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT u.id, u.full_name, u.email, min(own.centre_name)
  FROM own_memberships() own
  JOIN memberships m ON m.centre_id = own.centre_id
  JOIN users u ON u.id = m.user_id
  WHERE own.role = 'management' AND NOT EXISTS (
    SELECT FROM memberships here
    WHERE here.centre_id = (SELECT current_centre()) AND here.user_id = u.id
  )
  GROUP BY u.id
$$;
--> statement-breakpoint
-- Former memberships count, since they can be reactivated.
CREATE FUNCTION manages_other_centres_of(person uuid) RETURNS boolean
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT NOT EXISTS (
    SELECT FROM memberships m
    WHERE m.user_id = person
      AND m.centre_id IS DISTINCT FROM (SELECT current_centre())
      AND m.centre_id NOT IN (
        SELECT own.centre_id FROM own_memberships() own WHERE own.role = 'management'
      )
  )
$$;
