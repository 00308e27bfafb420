REVOKE UPDATE ON messages FROM santun_app;
--> statement-breakpoint
CREATE FUNCTION add_general_channel() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  INSERT INTO channels (centre_id, name, is_general) VALUES (NEW.id, 'General', true);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER add_general_channel AFTER INSERT ON centres
  FOR EACH ROW EXECUTE FUNCTION add_general_channel();
--> statement-breakpoint
-- A frame names a channel and no centre. Empty unless the caller is a member there.
CREATE FUNCTION centre_of_channel(channel uuid) RETURNS TABLE (id uuid)
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT c.centre_id
  FROM channels c JOIN memberships m ON m.centre_id = c.centre_id
  WHERE c.id = channel AND m.user_id = current_user_id() AND m.active
$$;
