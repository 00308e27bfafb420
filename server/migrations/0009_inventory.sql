REVOKE UPDATE ON stock_movements, enquiry_events FROM santun_app;
--> statement-breakpoint
-- Declared here because the two tables' files would otherwise import each other.
ALTER TABLE residents ADD CONSTRAINT residents_enquiry_id_fk
  FOREIGN KEY (centre_id, enquiry_id) REFERENCES enquiries (centre_id, id);
