REVOKE UPDATE ON drug_entries, drug_marks FROM santun_app;
--> statement-breakpoint
-- An entry that syncs late moves the running balance of those after it.
GRANT UPDATE (expected, balance, needs) ON drug_entries TO santun_app;
