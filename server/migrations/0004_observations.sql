REVOKE UPDATE ON amendments FROM santun_app;
