CREATE TYPE "public"."care_kind" AS ENUM('meal', 'drink', 'output', 'bowels', 'turn', 'bath', 'weight');--> statement-breakpoint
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
	"kind" "care_kind" NOT NULL,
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
ALTER TABLE "care_entries" ADD CONSTRAINT "care_entries_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "care_entries" ADD CONSTRAINT "care_entries_resident_id_fk" FOREIGN KEY ("centre_id","resident_id") REFERENCES "public"."residents"("centre_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "care_entries" ADD CONSTRAINT "care_entries_author_fk" FOREIGN KEY ("centre_id","author") REFERENCES "public"."memberships"("centre_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "care_targets" ADD CONSTRAINT "care_targets_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "care_targets" ADD CONSTRAINT "care_targets_resident_id_fk" FOREIGN KEY ("centre_id","resident_id") REFERENCES "public"."residents"("centre_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "care_entries_by_time_index" ON "care_entries" USING btree ("centre_id","resident_id","occurred_at","sequence");--> statement-breakpoint
CREATE INDEX "care_entries_centre_id_resident_id_kind_occurred_at_index" ON "care_entries" USING btree ("centre_id","resident_id","kind","occurred_at");--> statement-breakpoint
CREATE INDEX "care_entries_centre_id_changed_in_index" ON "care_entries" USING btree ("centre_id","changed_in");--> statement-breakpoint
CREATE POLICY "current_centre_only" ON "care_entries" AS PERMISSIVE FOR ALL TO public USING ("care_entries"."centre_id" = (select current_centre()));--> statement-breakpoint
CREATE POLICY "current_centre_only" ON "care_targets" AS PERMISSIVE FOR ALL TO public USING ("care_targets"."centre_id" = (select current_centre()));