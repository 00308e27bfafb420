-- Requests run as santun_app, which owns nothing and so never bypasses row
-- security. Roles belong to the whole cluster, where it may exist already.
DO $$
BEGIN
  IF to_regrole('santun_app') IS NULL THEN
    CREATE ROLE santun_app NOLOGIN NOBYPASSRLS;
    GRANT santun_app TO CURRENT_USER;
  END IF;
EXCEPTION WHEN duplicate_object OR unique_violation THEN
  NULL;
END $$;
--> statement-breakpoint
-- Deleting is granted table by table, and never on a health record.
ALTER DEFAULT PRIVILEGES IN SCHEMA public
  GRANT SELECT, INSERT, UPDATE ON TABLES TO santun_app;
--> statement-breakpoint
ALTER DEFAULT PRIVILEGES IN SCHEMA public GRANT USAGE ON SEQUENCES TO santun_app;
--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS btree_gist;
--> statement-breakpoint
-- A setting reads '' on a reused connection.
CREATE FUNCTION current_user_id() RETURNS uuid LANGUAGE sql STABLE AS $$
  SELECT nullif(current_setting('santun.user_id', true), '')::uuid
$$;
--> statement-breakpoint
-- The centre that this transaction may see. Every policy compares with it.
CREATE FUNCTION current_centre() RETURNS uuid
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  centre uuid := nullif(current_setting('santun.centre_id', true), '')::uuid;
BEGIN
  IF current_setting('santun.system', true) = 'on' OR EXISTS (
    SELECT FROM memberships
    WHERE centre_id = centre AND user_id = current_user_id() AND active
  ) THEN
    RETURN centre;
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
-- A request's first statement: names the caller and says what they are here.
CREATE FUNCTION enter_as_user(sign_in uuid, person uuid, centre uuid)
RETURNS TABLE (state text, ended_at timestamptz, role text, timezone text)
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM set_config('santun.user_id', person::text, true),
    set_config('santun.centre_id', coalesce(centre::text, ''), true),
    set_config('santun.system', 'off', true);
  RETURN QUERY
    SELECT s.state::text, s.ended_at, m.role::text, c.timezone
    FROM sessions s
    LEFT JOIN memberships m
      ON m.centre_id = centre AND m.user_id = person AND m.active
    LEFT JOIN centres c ON c.id = m.centre_id
    WHERE s.id = sign_in AND s.user_id = person;
END $$;
--> statement-breakpoint
-- For work that has no member, such as a timed job: one centre at a time.
CREATE FUNCTION enter_as_system(centre uuid) RETURNS TABLE (timezone text)
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM set_config('santun.centre_id', centre::text, true),
    set_config('santun.system', 'on', true);
  RETURN QUERY SELECT c.timezone FROM centres c;
END $$;
--> statement-breakpoint
CREATE FUNCTION all_centre_ids() RETURNS TABLE (id uuid)
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN QUERY SELECT c.id FROM centres c;
END $$;
