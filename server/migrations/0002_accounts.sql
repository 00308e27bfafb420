REVOKE UPDATE ON audit_events FROM santun_app;
--> statement-breakpoint
GRANT DELETE ON attempts, outbox, sessions, setup_links TO santun_app;
--> statement-breakpoint
CREATE FUNCTION own_memberships()
RETURNS TABLE (centre_id uuid, centre_name text, state text, timezone text, role text)
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT c.id, c.name, c.state, c.timezone, m.role::text
  FROM memberships m JOIN centres c ON c.id = m.centre_id
  WHERE m.user_id = current_user_id() AND m.active
  ORDER BY c.name
$$;
