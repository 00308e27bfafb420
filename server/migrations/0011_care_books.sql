CREATE TABLE "care_task_ticks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"centre_id" uuid NOT NULL,
	"acted_at" timestamp with time zone NOT NULL,
	"synced_at" timestamp with time zone NOT NULL,
	"clock_offset_ms" bigint DEFAULT 0 NOT NULL,
	"task_id" uuid NOT NULL,
	"due_on" date NOT NULL,
	"sequence" bigserial NOT NULL,
	"done" boolean NOT NULL,
	"author" uuid NOT NULL,
	CONSTRAINT "care_task_ticks_centre_id_id_unique" UNIQUE("centre_id","id")
);
--> statement-breakpoint
ALTER TABLE "care_task_ticks" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "drug_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"centre_id" uuid NOT NULL,
	"acted_at" timestamp with time zone NOT NULL,
	"synced_at" timestamp with time zone NOT NULL,
	"clock_offset_ms" bigint DEFAULT 0 NOT NULL,
	"sequence" bigserial NOT NULL,
	"register_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"quantity" numeric(15, 3) NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"note" text NOT NULL,
	"dose_id" uuid,
	"is_assumed" boolean NOT NULL,
	"by" uuid NOT NULL,
	"expected" numeric(15, 3) NOT NULL,
	"balance" numeric(15, 3) NOT NULL,
	"needs" text,
	CONSTRAINT "drug_entries_centre_id_id_unique" UNIQUE("centre_id","id"),
	CONSTRAINT "drug_entries_quantity_check" CHECK ("drug_entries"."quantity" >= 0)
);
--> statement-breakpoint
ALTER TABLE "drug_entries" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "drug_marks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"centre_id" uuid NOT NULL,
	"acted_at" timestamp with time zone NOT NULL,
	"synced_at" timestamp with time zone NOT NULL,
	"clock_offset_ms" bigint DEFAULT 0 NOT NULL,
	"sequence" bigserial NOT NULL,
	"entry_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"note" text NOT NULL,
	"difference" numeric(15, 3),
	"cause_id" uuid,
	"by" uuid,
	CONSTRAINT "drug_marks_centre_id_id_unique" UNIQUE("centre_id","id")
);
--> statement-breakpoint
ALTER TABLE "drug_marks" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "drug_registers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"centre_id" uuid NOT NULL,
	"opened_at" timestamp with time zone NOT NULL,
	"is_clear" boolean DEFAULT true NOT NULL,
	CONSTRAINT "drug_registers_centre_id_id_unique" UNIQUE("centre_id","id")
);
--> statement-breakpoint
ALTER TABLE "drug_registers" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "care_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"centre_id" uuid NOT NULL,
	"acted_at" timestamp with time zone NOT NULL,
	"synced_at" timestamp with time zone NOT NULL,
	"clock_offset_ms" bigint DEFAULT 0 NOT NULL,
	"resident_id" uuid NOT NULL,
	"sequence" bigserial NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"struck" boolean DEFAULT false NOT NULL,
	"kind" text NOT NULL,
	"occurred_at" timestamp with time zone NOT NULL,
	"meal" text,
	"detail" text,
	"volume_ml" smallint,
	"weight_kg" numeric(5, 2),
	"remark" text DEFAULT '' NOT NULL,
	"author" uuid NOT NULL,
	"changed_in" bigint NOT NULL,
	CONSTRAINT "care_entries_centre_id_id_unique" UNIQUE("centre_id","id")
);
--> statement-breakpoint
ALTER TABLE "care_entries" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "care_targets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"centre_id" uuid NOT NULL,
	"resident_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"turn_every_hours" smallint,
	"turning_since" timestamp with time zone,
	"fluid_target_ml" smallint,
	"fluid_limit_ml" smallint,
	"changed_in" bigint NOT NULL,
	CONSTRAINT "care_targets_centre_id_id_unique" UNIQUE("centre_id","id"),
	CONSTRAINT "care_targets_centre_id_resident_id_unique" UNIQUE("centre_id","resident_id")
);
--> statement-breakpoint
ALTER TABLE "care_targets" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "handover_signatures" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"centre_id" uuid NOT NULL,
	"acted_at" timestamp with time zone NOT NULL,
	"synced_at" timestamp with time zone NOT NULL,
	"clock_offset_ms" bigint DEFAULT 0 NOT NULL,
	"sequence" bigserial NOT NULL,
	"day" date NOT NULL,
	"shift" text NOT NULL,
	"ward" text NOT NULL,
	"kind" text NOT NULL,
	"body" text DEFAULT '' NOT NULL,
	"seen" text[] NOT NULL,
	"author" uuid NOT NULL,
	CONSTRAINT "handover_signatures_centre_id_id_unique" UNIQUE("centre_id","id")
);
--> statement-breakpoint
ALTER TABLE "handover_signatures" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "incident_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"centre_id" uuid NOT NULL,
	"acted_at" timestamp with time zone NOT NULL,
	"synced_at" timestamp with time zone NOT NULL,
	"clock_offset_ms" bigint DEFAULT 0 NOT NULL,
	"sequence" bigserial NOT NULL,
	"incident_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"body" text NOT NULL,
	"told" jsonb NOT NULL,
	"author" uuid NOT NULL,
	CONSTRAINT "incident_entries_centre_id_id_unique" UNIQUE("centre_id","id")
);
--> statement-breakpoint
ALTER TABLE "incident_entries" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "incident_photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"centre_id" uuid NOT NULL,
	"acted_at" timestamp with time zone NOT NULL,
	"synced_at" timestamp with time zone NOT NULL,
	"clock_offset_ms" bigint DEFAULT 0 NOT NULL,
	"sequence" bigserial NOT NULL,
	"incident_id" uuid NOT NULL,
	"file_id" uuid NOT NULL,
	CONSTRAINT "incident_photos_centre_id_id_unique" UNIQUE("centre_id","id")
);
--> statement-breakpoint
ALTER TABLE "incident_photos" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "incidents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"centre_id" uuid NOT NULL,
	"acted_at" timestamp with time zone NOT NULL,
	"synced_at" timestamp with time zone NOT NULL,
	"clock_offset_ms" bigint DEFAULT 0 NOT NULL,
	"resident_id" uuid,
	"sequence" bigserial NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"struck" boolean DEFAULT false NOT NULL,
	"kind" text NOT NULL,
	"occurred_at" timestamp with time zone NOT NULL,
	"place" text NOT NULL,
	"harm" text NOT NULL,
	"circumstances" text[] NOT NULL,
	"description" text NOT NULL,
	"actions" text[] NOT NULL,
	"action_note" text NOT NULL,
	"told" jsonb NOT NULL,
	"author" uuid NOT NULL,
	"signed_version" integer,
	CONSTRAINT "incidents_centre_id_id_unique" UNIQUE("centre_id","id")
);
--> statement-breakpoint
ALTER TABLE "incidents" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
DROP INDEX "audit_events_centre_id_subject_id_index";--> statement-breakpoint
ALTER TABLE "care_tasks" ADD COLUMN "repeat" jsonb;--> statement-breakpoint
ALTER TABLE "care_tasks" ADD COLUMN "due_on" date;--> statement-breakpoint
ALTER TABLE "dose_records" ADD COLUMN "quantity" numeric(15, 3);--> statement-breakpoint
ALTER TABLE "medication_versions" ADD COLUMN "stock_unit" text;--> statement-breakpoint
ALTER TABLE "medication_versions" ADD COLUMN "dose_quantity" numeric(15, 3);--> statement-breakpoint
ALTER TABLE "notes" ADD COLUMN "for_handover" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "care_task_ticks" ADD CONSTRAINT "care_task_ticks_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "care_task_ticks" ADD CONSTRAINT "care_task_ticks_task_id_fk" FOREIGN KEY ("centre_id","task_id") REFERENCES "public"."care_tasks"("centre_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "care_task_ticks" ADD CONSTRAINT "care_task_ticks_author_fk" FOREIGN KEY ("centre_id","author") REFERENCES "public"."memberships"("centre_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drug_entries" ADD CONSTRAINT "drug_entries_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drug_entries" ADD CONSTRAINT "drug_entries_register_id_fk" FOREIGN KEY ("centre_id","register_id") REFERENCES "public"."drug_registers"("centre_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drug_entries" ADD CONSTRAINT "drug_entries_by_fk" FOREIGN KEY ("centre_id","by") REFERENCES "public"."memberships"("centre_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drug_marks" ADD CONSTRAINT "drug_marks_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drug_marks" ADD CONSTRAINT "drug_marks_entry_id_fk" FOREIGN KEY ("centre_id","entry_id") REFERENCES "public"."drug_entries"("centre_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drug_marks" ADD CONSTRAINT "drug_marks_cause_id_fk" FOREIGN KEY ("centre_id","cause_id") REFERENCES "public"."drug_entries"("centre_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drug_marks" ADD CONSTRAINT "drug_marks_by_fk" FOREIGN KEY ("centre_id","by") REFERENCES "public"."memberships"("centre_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drug_registers" ADD CONSTRAINT "drug_registers_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drug_registers" ADD CONSTRAINT "drug_registers_id_fk" FOREIGN KEY ("centre_id","id") REFERENCES "public"."medications"("centre_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "care_entries" ADD CONSTRAINT "care_entries_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "care_entries" ADD CONSTRAINT "care_entries_resident_id_fk" FOREIGN KEY ("centre_id","resident_id") REFERENCES "public"."residents"("centre_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "care_entries" ADD CONSTRAINT "care_entries_author_fk" FOREIGN KEY ("centre_id","author") REFERENCES "public"."memberships"("centre_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "care_targets" ADD CONSTRAINT "care_targets_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "care_targets" ADD CONSTRAINT "care_targets_resident_id_fk" FOREIGN KEY ("centre_id","resident_id") REFERENCES "public"."residents"("centre_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "handover_signatures" ADD CONSTRAINT "handover_signatures_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "handover_signatures" ADD CONSTRAINT "handover_signatures_author_fk" FOREIGN KEY ("centre_id","author") REFERENCES "public"."memberships"("centre_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "incident_entries" ADD CONSTRAINT "incident_entries_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "incident_entries" ADD CONSTRAINT "incident_entries_incident_id_fk" FOREIGN KEY ("centre_id","incident_id") REFERENCES "public"."incidents"("centre_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "incident_entries" ADD CONSTRAINT "incident_entries_author_fk" FOREIGN KEY ("centre_id","author") REFERENCES "public"."memberships"("centre_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "incident_photos" ADD CONSTRAINT "incident_photos_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "incident_photos" ADD CONSTRAINT "incident_photos_incident_id_fk" FOREIGN KEY ("centre_id","incident_id") REFERENCES "public"."incidents"("centre_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "incident_photos" ADD CONSTRAINT "incident_photos_file_id_fk" FOREIGN KEY ("centre_id","file_id") REFERENCES "public"."files"("centre_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "incidents" ADD CONSTRAINT "incidents_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "incidents" ADD CONSTRAINT "incidents_resident_id_fk" FOREIGN KEY ("centre_id","resident_id") REFERENCES "public"."residents"("centre_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "incidents" ADD CONSTRAINT "incidents_author_fk" FOREIGN KEY ("centre_id","author") REFERENCES "public"."memberships"("centre_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "care_task_ticks_centre_id_task_id_due_on_index" ON "care_task_ticks" USING btree ("centre_id","task_id","due_on");--> statement-breakpoint
CREATE INDEX "drug_entries_centre_id_register_id_at_sequence_index" ON "drug_entries" USING btree ("centre_id","register_id","at","sequence");--> statement-breakpoint
CREATE INDEX "drug_entries_needs_index" ON "drug_entries" USING btree ("centre_id","register_id","needs","at") WHERE "drug_entries"."needs" is not null;--> statement-breakpoint
CREATE INDEX "drug_marks_centre_id_entry_id_index" ON "drug_marks" USING btree ("centre_id","entry_id");--> statement-breakpoint
CREATE INDEX "drug_registers_centre_id_opened_at_id_index" ON "drug_registers" USING btree ("centre_id","opened_at","id");--> statement-breakpoint
CREATE INDEX "care_entries_by_time_index" ON "care_entries" USING btree ("centre_id","resident_id","occurred_at","sequence");--> statement-breakpoint
CREATE INDEX "care_entries_centre_id_resident_id_kind_occurred_at_index" ON "care_entries" USING btree ("centre_id","resident_id","kind","occurred_at");--> statement-breakpoint
CREATE INDEX "care_entries_centre_id_changed_in_index" ON "care_entries" USING btree ("centre_id","changed_in");--> statement-breakpoint
CREATE INDEX "handover_signatures_centre_id_day_shift_index" ON "handover_signatures" USING btree ("centre_id","day","shift");--> statement-breakpoint
CREATE INDEX "incident_entries_centre_id_incident_id_index" ON "incident_entries" USING btree ("centre_id","incident_id");--> statement-breakpoint
CREATE INDEX "incident_entries_centre_id_synced_at_index" ON "incident_entries" USING btree ("centre_id","synced_at");--> statement-breakpoint
CREATE INDEX "incident_photos_centre_id_incident_id_index" ON "incident_photos" USING btree ("centre_id","incident_id");--> statement-breakpoint
CREATE INDEX "incidents_centre_id_occurred_at_sequence_index" ON "incidents" USING btree ("centre_id","occurred_at","sequence");--> statement-breakpoint
CREATE INDEX "incidents_centre_id_resident_id_occurred_at_index" ON "incidents" USING btree ("centre_id","resident_id","occurred_at");--> statement-breakpoint
CREATE INDEX "incidents_centre_id_synced_at_index" ON "incidents" USING btree ("centre_id","synced_at");--> statement-breakpoint
CREATE INDEX "incidents_open_index" ON "incidents" USING btree ("centre_id","occurred_at","sequence") WHERE not "incidents"."struck" and "incidents"."signed_version" is distinct from "incidents"."version";--> statement-breakpoint
CREATE INDEX "amendments_centre_id_synced_at_index" ON "amendments" USING btree ("centre_id","synced_at");--> statement-breakpoint
CREATE INDEX "audit_events_centre_id_at_id_index" ON "audit_events" USING btree ("centre_id","at","id");--> statement-breakpoint
CREATE INDEX "audit_events_profiles_index" ON "audit_events" USING btree ("centre_id","at") WHERE "audit_events"."action" like 'resident.%';--> statement-breakpoint
CREATE INDEX "dose_records_later_index" ON "dose_records" USING btree ("centre_id","dose_id") WHERE "dose_records"."position" > 0;--> statement-breakpoint
CREATE INDEX "notes_centre_id_synced_at_index" ON "notes" USING btree ("centre_id","synced_at");--> statement-breakpoint
CREATE INDEX "vital_readings_resp_rate_index" ON "vital_readings" USING btree ("centre_id","resident_id","taken_at") WHERE "vital_readings"."resp_rate" is not null;--> statement-breakpoint
CREATE POLICY "current_centre_only" ON "care_task_ticks" AS PERMISSIVE FOR ALL TO public USING ("care_task_ticks"."centre_id" = (select current_centre()));--> statement-breakpoint
CREATE POLICY "current_centre_only" ON "drug_entries" AS PERMISSIVE FOR ALL TO public USING ("drug_entries"."centre_id" = (select current_centre()));--> statement-breakpoint
CREATE POLICY "current_centre_only" ON "drug_marks" AS PERMISSIVE FOR ALL TO public USING ("drug_marks"."centre_id" = (select current_centre()));--> statement-breakpoint
CREATE POLICY "current_centre_only" ON "drug_registers" AS PERMISSIVE FOR ALL TO public USING ("drug_registers"."centre_id" = (select current_centre()));--> statement-breakpoint
CREATE POLICY "current_centre_only" ON "care_entries" AS PERMISSIVE FOR ALL TO public USING ("care_entries"."centre_id" = (select current_centre()));--> statement-breakpoint
CREATE POLICY "current_centre_only" ON "care_targets" AS PERMISSIVE FOR ALL TO public USING ("care_targets"."centre_id" = (select current_centre()));--> statement-breakpoint
CREATE POLICY "current_centre_only" ON "handover_signatures" AS PERMISSIVE FOR ALL TO public USING ("handover_signatures"."centre_id" = (select current_centre()));--> statement-breakpoint
CREATE POLICY "current_centre_only" ON "incident_entries" AS PERMISSIVE FOR ALL TO public USING ("incident_entries"."centre_id" = (select current_centre()));--> statement-breakpoint
CREATE POLICY "current_centre_only" ON "incident_photos" AS PERMISSIVE FOR ALL TO public USING ("incident_photos"."centre_id" = (select current_centre()));--> statement-breakpoint
CREATE POLICY "current_centre_only" ON "incidents" AS PERMISSIVE FOR ALL TO public USING ("incidents"."centre_id" = (select current_centre()));