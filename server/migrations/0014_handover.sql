REVOKE UPDATE ON handover_signatures FROM santun_app;
--> statement-breakpoint
GRANT UPDATE (for_handover) ON notes TO santun_app;
