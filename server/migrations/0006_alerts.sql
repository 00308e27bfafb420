GRANT DELETE ON nurse_presence TO santun_app;
