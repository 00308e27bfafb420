-- santun_app belongs to the whole cluster. If anyone could connect here, the
-- account of another installation in the cluster could take it and read this one.
DO $$
BEGIN
  EXECUTE format('REVOKE CONNECT ON DATABASE %I FROM PUBLIC', current_database());
END $$;
