REVOKE UPDATE ON stock_movements FROM santun_app;
