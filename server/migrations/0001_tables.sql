CREATE TYPE "public"."session_state" AS ENUM('needs_password', 'open', 'signed_out', 'revoked');--> statement-breakpoint
CREATE TYPE "public"."goal_outcome" AS ENUM('achieved', 'discontinued');--> statement-breakpoint
CREATE TYPE "public"."staff_role" AS ENUM('caregiver', 'nurse', 'admin', 'management');--> statement-breakpoint
CREATE TYPE "public"."enquiry_source" AS ENUM('phone', 'whatsapp', 'referral', 'social_media');--> statement-breakpoint
CREATE TYPE "public"."enquiry_stage" AS ENUM('new', 'follow_up', 'visit', 'admitted', 'lost');--> statement-breakpoint
CREATE TYPE "public"."movement_reason" AS ENUM('use', 'receive', 'adjust');--> statement-breakpoint
CREATE TYPE "public"."product_category" AS ENUM('consumable', 'drug', 'equipment', 'food_beverage');--> statement-breakpoint
CREATE TYPE "public"."note_type" AS ENUM('clinical', 'doctor', 'discharge');--> statement-breakpoint
CREATE TYPE "public"."request_kind" AS ENUM('leave', 'claim', 'stock');--> statement-breakpoint
CREATE TYPE "public"."request_status" AS ENUM('pending', 'approved', 'rejected', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."care_status" AS ENUM('independent', 'assisted', 'high_dependency', 'palliative');--> statement-breakpoint
CREATE TYPE "public"."gender" AS ENUM('female', 'male');--> statement-breakpoint
CREATE TYPE "public"."resident_status" AS ENUM('active', 'homecare', 'inactive');--> statement-breakpoint
CREATE TYPE "public"."shift_kind" AS ENUM('morning', 'afternoon', 'night', 'office');--> statement-breakpoint
CREATE TYPE "public"."consciousness" AS ENUM('alert', 'confused', 'voice', 'pain', 'unresponsive');--> statement-breakpoint
CREATE TABLE "attempts" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"resets_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "credentials" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"password_hash" text NOT NULL,
	"temporary_until" timestamp with time zone,
	"given_by" uuid,
	"reset_code_hash" text,
	"reset_until" timestamp with time zone,
	"reset_tries" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"state" "session_state" NOT NULL,
	"generation" integer DEFAULT 0 NOT NULL,
	"refreshed_at" timestamp with time zone NOT NULL,
	"ended_at" timestamp with time zone,
	"push_token" text,
	CONSTRAINT "sessions_push_token_unique" UNIQUE("push_token")
);
--> statement-breakpoint
CREATE TABLE "setup_links" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"full_name" text NOT NULL,
	"email" text NOT NULL,
	"language" text DEFAULT 'en' NOT NULL,
	"created_by" uuid,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "alert_preferences" (
	"centre_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"group" text NOT NULL,
	"muted" boolean NOT NULL,
	CONSTRAINT "alert_preferences_centre_id_user_id_group_pk" PRIMARY KEY("centre_id","user_id","group")
);
--> statement-breakpoint
ALTER TABLE "alert_preferences" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "alert_recipients" (
	"centre_id" uuid NOT NULL,
	"alert_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"raised_at" timestamp with time zone NOT NULL,
	"position" bigserial NOT NULL,
	"read_at" timestamp with time zone,
	CONSTRAINT "alert_recipients_centre_id_alert_id_user_id_pk" PRIMARY KEY("centre_id","alert_id","user_id")
);
--> statement-breakpoint
ALTER TABLE "alert_recipients" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "alerts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"centre_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"wording" jsonb NOT NULL,
	"link" text NOT NULL,
	"subject_id" uuid,
	"once_key" text,
	"created_at" timestamp with time zone NOT NULL,
	"answer_due_at" timestamp with time zone,
	"escalated_at" timestamp with time zone,
	"acknowledged_by" uuid,
	"acknowledged_at" timestamp with time zone,
	CONSTRAINT "alerts_centre_id_id_unique" UNIQUE("centre_id","id"),
	CONSTRAINT "alerts_centre_id_kind_once_key_unique" UNIQUE("centre_id","kind","once_key")
);
--> statement-breakpoint
ALTER TABLE "alerts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "nurse_presence" (
	"centre_id" uuid NOT NULL,
	"replica_id" uuid NOT NULL,
	"nurse_ids" uuid[] NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "nurse_presence_centre_id_replica_id_pk" PRIMARY KEY("centre_id","replica_id")
);
--> statement-breakpoint
ALTER TABLE "nurse_presence" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "amendments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"centre_id" uuid NOT NULL,
	"acted_at" timestamp with time zone NOT NULL,
	"synced_at" timestamp with time zone NOT NULL,
	"clock_offset_ms" bigint DEFAULT 0 NOT NULL,
	"record_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"kind" text NOT NULL,
	"reason" text NOT NULL,
	"author" uuid NOT NULL,
	"before" jsonb NOT NULL,
	CONSTRAINT "amendments_centre_id_id_unique" UNIQUE("centre_id","id"),
	CONSTRAINT "amendments_centre_id_record_id_version_unique" UNIQUE("centre_id","record_id","version")
);
--> statement-breakpoint
ALTER TABLE "amendments" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "attendance" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"centre_id" uuid NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"user_id" uuid NOT NULL,
	"day" date NOT NULL,
	"clock_in" timestamp with time zone NOT NULL,
	"clock_out" timestamp with time zone,
	"clock_out_id" uuid,
	"offline" boolean DEFAULT false NOT NULL,
	"clock_out_offline" boolean DEFAULT false NOT NULL,
	"clock_offset_ms" bigint DEFAULT 0 NOT NULL,
	"overran" boolean DEFAULT false NOT NULL,
	"voided" boolean DEFAULT false NOT NULL,
	"corrected_by" uuid,
	"correction_reason" text,
	CONSTRAINT "attendance_centre_id_id_unique" UNIQUE("centre_id","id"),
	CONSTRAINT "attendance_out_after_in" CHECK ("attendance"."clock_out" >= "attendance"."clock_in")
);
--> statement-breakpoint
ALTER TABLE "attendance" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "audit_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"centre_id" uuid NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"actor" uuid,
	"action" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"detail" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "audit_events" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "care_plans" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"centre_id" uuid NOT NULL,
	"resident_id" uuid NOT NULL,
	"sequence" bigserial NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"goal" text NOT NULL,
	"review_date" date NOT NULL,
	"outcome" "goal_outcome",
	"closed_at" timestamp with time zone,
	CONSTRAINT "care_plans_centre_id_id_unique" UNIQUE("centre_id","id")
);
--> statement-breakpoint
ALTER TABLE "care_plans" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "care_tasks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"centre_id" uuid NOT NULL,
	"plan_id" uuid NOT NULL,
	"position" smallint NOT NULL,
	"title" text NOT NULL,
	"removed" boolean DEFAULT false NOT NULL,
	"done" boolean DEFAULT false NOT NULL,
	"tick_id" uuid,
	"ticked_by" uuid,
	"ticked_at" timestamp with time zone,
	CONSTRAINT "care_tasks_centre_id_id_unique" UNIQUE("centre_id","id")
);
--> statement-breakpoint
ALTER TABLE "care_tasks" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "centres" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"state" text NOT NULL,
	"timezone" text DEFAULT 'Asia/Kuala_Lumpur' NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"version" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
ALTER TABLE "centres" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "memberships" (
	"centre_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role" "staff_role" NOT NULL,
	"staff_no" text DEFAULT '' NOT NULL,
	"joined_on" date NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "memberships_centre_id_user_id_pk" PRIMARY KEY("centre_id","user_id")
);
--> statement-breakpoint
ALTER TABLE "memberships" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "enquiries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"centre_id" uuid NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"contact_name" text NOT NULL,
	"relationship" text DEFAULT '' NOT NULL,
	"phone" text NOT NULL,
	"phone_e164" text,
	"source" "enquiry_source" NOT NULL,
	"stage" "enquiry_stage" NOT NULL,
	"lost_reason" text,
	"next_follow_up" date,
	"furthest_stage" "enquiry_stage" NOT NULL,
	"notes" text DEFAULT '' NOT NULL,
	"prospect_name" text DEFAULT '' NOT NULL,
	"prospect_ic_no" text DEFAULT '' NOT NULL,
	"prospect_age" smallint,
	"prospect_gender" "gender",
	"prospect_status" "resident_status",
	"prospect_care_status" "care_status",
	"created_at" timestamp with time zone NOT NULL,
	"stage_changed_at" timestamp with time zone NOT NULL,
	CONSTRAINT "enquiries_centre_id_id_unique" UNIQUE("centre_id","id")
);
--> statement-breakpoint
ALTER TABLE "enquiries" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "enquiry_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"centre_id" uuid NOT NULL,
	"enquiry_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"kind" text NOT NULL,
	"stage" "enquiry_stage" NOT NULL,
	"lost_reason" text,
	"next_follow_up" date,
	"comment" text DEFAULT '' NOT NULL,
	"by" uuid NOT NULL,
	"at" timestamp with time zone NOT NULL,
	CONSTRAINT "enquiry_events_centre_id_id_unique" UNIQUE("centre_id","id")
);
--> statement-breakpoint
ALTER TABLE "enquiry_events" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "files" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"centre_id" uuid NOT NULL,
	"uploaded_by" uuid NOT NULL,
	"uploaded_at" timestamp with time zone NOT NULL,
	"attached_to" uuid,
	"kind" text NOT NULL,
	"media_type" text NOT NULL,
	"size" integer NOT NULL,
	"content" "bytea" NOT NULL,
	CONSTRAINT "files_centre_id_id_unique" UNIQUE("centre_id","id")
);
--> statement-breakpoint
ALTER TABLE "files" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "products" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"centre_id" uuid NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"sku" text NOT NULL,
	"name" text NOT NULL,
	"category" "product_category" NOT NULL,
	"unit" text NOT NULL,
	"qty" numeric(10, 3) DEFAULT 0 NOT NULL,
	"reorder_level" numeric(10, 3) NOT NULL,
	"unit_cost" numeric(9, 2) NOT NULL,
	"unit_price" numeric(9, 2) NOT NULL,
	"discontinued" boolean DEFAULT false NOT NULL,
	CONSTRAINT "products_centre_id_id_unique" UNIQUE("centre_id","id"),
	CONSTRAINT "products_qty_not_negative" CHECK ("products"."qty" >= 0)
);
--> statement-breakpoint
ALTER TABLE "products" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "stock_movements" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"centre_id" uuid NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "stock_movements_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"product_id" uuid NOT NULL,
	"delta" numeric(10, 3) NOT NULL,
	"reason" "movement_reason" NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"qty_after" numeric(10, 3) NOT NULL,
	"by" uuid NOT NULL,
	"at" timestamp with time zone NOT NULL,
	CONSTRAINT "stock_movements_centre_id_id_unique" UNIQUE("centre_id","id")
);
--> statement-breakpoint
ALTER TABLE "stock_movements" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "holiday_lists" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"centre_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"year" smallint NOT NULL,
	"holidays" jsonb NOT NULL,
	CONSTRAINT "holiday_lists_centre_id_id_unique" UNIQUE("centre_id","id"),
	CONSTRAINT "holiday_lists_centre_id_year_unique" UNIQUE("centre_id","year")
);
--> statement-breakpoint
ALTER TABLE "holiday_lists" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "leave_adjustments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"centre_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"year" smallint NOT NULL,
	"user_id" uuid NOT NULL,
	"annual" smallint NOT NULL,
	"sick" smallint NOT NULL,
	"reason" text NOT NULL,
	CONSTRAINT "leave_adjustments_centre_id_id_unique" UNIQUE("centre_id","id"),
	CONSTRAINT "leave_adjustments_centre_id_year_user_id_unique" UNIQUE("centre_id","year","user_id")
);
--> statement-breakpoint
ALTER TABLE "leave_adjustments" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "leave_policies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"centre_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"working_week" jsonb NOT NULL,
	"entitlements" jsonb NOT NULL,
	CONSTRAINT "leave_policies_centre_id_id_unique" UNIQUE("centre_id","id"),
	CONSTRAINT "leave_policies_centre_id_unique" UNIQUE("centre_id")
);
--> statement-breakpoint
ALTER TABLE "leave_policies" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "dose_records" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"centre_id" uuid NOT NULL,
	"acted_at" timestamp with time zone NOT NULL,
	"synced_at" timestamp with time zone NOT NULL,
	"clock_offset_ms" bigint DEFAULT 0 NOT NULL,
	"dose_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"medication_id" uuid NOT NULL,
	"order_version" integer NOT NULL,
	"day" date NOT NULL,
	"scheduled_at" timestamp with time zone NOT NULL,
	"status" text NOT NULL,
	"given_at" timestamp with time zone,
	"reason" text,
	"override_reason" text,
	"units" numeric(4, 1),
	"site" text,
	"by" uuid NOT NULL,
	"lost" boolean DEFAULT false NOT NULL,
	"strikes" uuid,
	"concerns" text[],
	CONSTRAINT "dose_records_centre_id_id_unique" UNIQUE("centre_id","id"),
	CONSTRAINT "dose_records_centre_id_dose_id_position_unique" UNIQUE("centre_id","dose_id","position")
);
--> statement-breakpoint
ALTER TABLE "dose_records" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "medication_versions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"centre_id" uuid NOT NULL,
	"medication_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"drug" text NOT NULL,
	"dose" text NOT NULL,
	"route" text NOT NULL,
	"instructions" text NOT NULL,
	"ingredients" text[] NOT NULL,
	"is_insulin" boolean NOT NULL,
	"administered_by" text NOT NULL,
	"pattern" text NOT NULL,
	"times" text[] NOT NULL,
	"slots" smallint[] NOT NULL,
	"start" date NOT NULL,
	"end" date,
	"weekdays" smallint[],
	"every_days" smallint,
	"indication" text,
	"min_gap_hours" numeric(5, 2),
	"max_per_day" smallint,
	"entered_at" timestamp with time zone NOT NULL,
	"entered_by" uuid NOT NULL,
	"replaced_at" timestamp with time zone,
	CONSTRAINT "medication_versions_centre_id_id_unique" UNIQUE("centre_id","id"),
	CONSTRAINT "medication_versions_centre_id_medication_id_version_unique" UNIQUE("centre_id","medication_id","version")
);
--> statement-breakpoint
ALTER TABLE "medication_versions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "medications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"centre_id" uuid NOT NULL,
	"resident_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"dose_prefix" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"changed_in" bigint NOT NULL,
	"last_day" date,
	"stopped_at" timestamp with time zone,
	"stopped_by" uuid,
	"stop_reason" text,
	"override" jsonb,
	CONSTRAINT "medications_centre_id_id_unique" UNIQUE("centre_id","id"),
	CONSTRAINT "medications_centre_id_dose_prefix_unique" UNIQUE("centre_id","dose_prefix")
);
--> statement-breakpoint
ALTER TABLE "medications" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "missed_dose_sweeps" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"centre_id" uuid NOT NULL,
	"swept_until" timestamp with time zone NOT NULL,
	CONSTRAINT "missed_dose_sweeps_centre_id_id_unique" UNIQUE("centre_id","id"),
	CONSTRAINT "missed_dose_sweeps_centre_id_unique" UNIQUE("centre_id")
);
--> statement-breakpoint
ALTER TABLE "missed_dose_sweeps" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "missed_doses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"centre_id" uuid NOT NULL,
	"resident_id" uuid NOT NULL,
	"day" date NOT NULL,
	"missed_at" timestamp with time zone NOT NULL,
	CONSTRAINT "missed_doses_centre_id_id_unique" UNIQUE("centre_id","id")
);
--> statement-breakpoint
ALTER TABLE "missed_doses" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "channel_reads" (
	"centre_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"channel_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	CONSTRAINT "channel_reads_centre_id_user_id_channel_id_pk" PRIMARY KEY("centre_id","user_id","channel_id")
);
--> statement-breakpoint
ALTER TABLE "channel_reads" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "channels" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"centre_id" uuid NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"name" text NOT NULL,
	"is_general" boolean DEFAULT false NOT NULL,
	CONSTRAINT "channels_centre_id_id_unique" UNIQUE("centre_id","id")
);
--> statement-breakpoint
ALTER TABLE "channels" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"centre_id" uuid NOT NULL,
	"channel_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"sender" uuid NOT NULL,
	"body" text NOT NULL,
	"sent_at" timestamp with time zone NOT NULL,
	CONSTRAINT "messages_centre_id_channel_id_seq_unique" UNIQUE("centre_id","channel_id","seq")
);
--> statement-breakpoint
ALTER TABLE "messages" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "notes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"centre_id" uuid NOT NULL,
	"acted_at" timestamp with time zone NOT NULL,
	"synced_at" timestamp with time zone NOT NULL,
	"clock_offset_ms" bigint DEFAULT 0 NOT NULL,
	"resident_id" uuid NOT NULL,
	"sequence" bigserial NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"struck" boolean DEFAULT false NOT NULL,
	"type" "note_type" NOT NULL,
	"body" text NOT NULL,
	"author" uuid NOT NULL,
	CONSTRAINT "notes_centre_id_id_unique" UNIQUE("centre_id","id")
);
--> statement-breakpoint
ALTER TABLE "notes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "payslips" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"centre_id" uuid NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"user_id" uuid,
	"month" date NOT NULL,
	"file_path" uuid NOT NULL,
	"file_name" text NOT NULL,
	"published_at" timestamp with time zone,
	CONSTRAINT "payslips_centre_id_id_unique" UNIQUE("centre_id","id"),
	CONSTRAINT "payslips_published_to_someone" CHECK ("payslips"."published_at" is null or "payslips"."user_id" is not null)
);
--> statement-breakpoint
ALTER TABLE "payslips" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "outbox" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"delivery" jsonb NOT NULL,
	"tries" integer DEFAULT 0 NOT NULL,
	"due_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "signing_keys" (
	"name" text PRIMARY KEY NOT NULL,
	"secret" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"centre_id" uuid NOT NULL,
	"kind" "request_kind" NOT NULL,
	"requester" uuid NOT NULL,
	"status" "request_status" DEFAULT 'pending' NOT NULL,
	"payload" jsonb NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"is_absence" boolean DEFAULT false NOT NULL,
	"approver" uuid,
	"comment" text,
	"decided_at" timestamp with time zone,
	"withdrawn_by" uuid,
	"withdrawn_at" timestamp with time zone,
	"withdrawal_reason" text,
	"product_id" uuid,
	"file_id" uuid,
	"leave_from" date,
	"leave_to" date,
	"counted_days" jsonb DEFAULT '[]'::jsonb NOT NULL,
	CONSTRAINT "requests_centre_id_id_unique" UNIQUE("centre_id","id"),
	CONSTRAINT "requests_not_self_decided" CHECK ("requests"."approver" <> "requests"."requester")
);
--> statement-breakpoint
ALTER TABLE "requests" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "resident_absences" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"centre_id" uuid NOT NULL,
	"resident_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"reason" text,
	"starts_at" timestamp with time zone NOT NULL,
	"ends_at" timestamp with time zone,
	"note" text DEFAULT '' NOT NULL,
	"reviewed_by" uuid,
	"reviewed_at" timestamp with time zone,
	CONSTRAINT "resident_absences_centre_id_id_unique" UNIQUE("centre_id","id")
);
--> statement-breakpoint
ALTER TABLE "resident_absences" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "residents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"centre_id" uuid NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"name" text NOT NULL,
	"ic_no" text NOT NULL,
	"dob" date NOT NULL,
	"gender" "gender" NOT NULL,
	"ward" text DEFAULT '' NOT NULL,
	"floor" text DEFAULT '' NOT NULL,
	"room" text DEFAULT '' NOT NULL,
	"address" text DEFAULT '' NOT NULL,
	"status" "resident_status" NOT NULL,
	"care_status" "care_status" NOT NULL,
	"allergies" text DEFAULT '' NOT NULL,
	"emergency_contact" text DEFAULT '' NOT NULL,
	"diagnoses" text DEFAULT '' NOT NULL,
	"resuscitation" text,
	"resuscitation_note" text DEFAULT '' NOT NULL,
	"photo_id" uuid,
	"admitted_on" date,
	"enquiry_id" uuid,
	"spo2_scale" smallint DEFAULT 1 NOT NULL,
	"away_reason" text,
	"away_since" timestamp with time zone,
	"left_reason" text,
	"left_at" timestamp with time zone,
	"review_due_since" timestamp with time zone,
	CONSTRAINT "residents_centre_id_id_unique" UNIQUE("centre_id","id"),
	CONSTRAINT "residents_centre_id_ic_no_unique" UNIQUE("centre_id","ic_no"),
	CONSTRAINT "residents_centre_id_enquiry_id_unique" UNIQUE("centre_id","enquiry_id")
);
--> statement-breakpoint
ALTER TABLE "residents" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "shift_presets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"centre_id" uuid NOT NULL,
	"presets" jsonb NOT NULL,
	CONSTRAINT "shift_presets_centre_id_id_unique" UNIQUE("centre_id","id"),
	CONSTRAINT "shift_presets_centre_id_unique" UNIQUE("centre_id")
);
--> statement-breakpoint
ALTER TABLE "shift_presets" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "shifts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"centre_id" uuid NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" "shift_kind" NOT NULL,
	"day" date NOT NULL,
	"start" timestamp with time zone NOT NULL,
	"end" timestamp with time zone NOT NULL,
	"ward" text DEFAULT '' NOT NULL,
	"published" boolean DEFAULT false NOT NULL,
	CONSTRAINT "shifts_centre_id_id_unique" UNIQUE("centre_id","id"),
	CONSTRAINT "shifts_end_after_start" CHECK ("shifts"."end" > "shifts"."start")
);
--> statement-breakpoint
ALTER TABLE "shifts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "vacated_shifts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"centre_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"day" date NOT NULL,
	"vacated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "vacated_shifts_centre_id_id_unique" UNIQUE("centre_id","id")
);
--> statement-breakpoint
ALTER TABLE "vacated_shifts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "invitations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"centre_id" uuid NOT NULL,
	"full_name" text NOT NULL,
	"email" text NOT NULL,
	"role" "staff_role" NOT NULL,
	"staff_no" text DEFAULT '' NOT NULL,
	"joined_on" date,
	"language" text DEFAULT 'en' NOT NULL,
	"code_hash" text NOT NULL,
	"sent_by" uuid NOT NULL,
	"sent_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "invitations_code_hash_unique" UNIQUE("code_hash"),
	CONSTRAINT "invitations_centre_id_id_unique" UNIQUE("centre_id","id"),
	CONSTRAINT "invitations_centre_id_email_unique" UNIQUE("centre_id","email")
);
--> statement-breakpoint
ALTER TABLE "invitations" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "held_writes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"centre_id" uuid NOT NULL,
	"author" uuid NOT NULL,
	"author_role" "staff_role" NOT NULL,
	"acted_at" timestamp with time zone NOT NULL,
	"title" text NOT NULL,
	"detail" text DEFAULT '' NOT NULL,
	"url" text NOT NULL,
	"body" json NOT NULL,
	"state" text DEFAULT 'waiting' NOT NULL,
	"reason" text DEFAULT '' NOT NULL,
	CONSTRAINT "held_writes_centre_id_id_unique" UNIQUE("centre_id","id")
);
--> statement-breakpoint
ALTER TABLE "held_writes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "vital_readings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"centre_id" uuid NOT NULL,
	"acted_at" timestamp with time zone NOT NULL,
	"synced_at" timestamp with time zone NOT NULL,
	"clock_offset_ms" bigint DEFAULT 0 NOT NULL,
	"resident_id" uuid NOT NULL,
	"sequence" bigserial NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"struck" boolean DEFAULT false NOT NULL,
	"taken_at" timestamp with time zone NOT NULL,
	"systolic" smallint,
	"diastolic" smallint,
	"spo2" smallint,
	"temp_c" numeric(4, 2),
	"pulse" smallint,
	"glucose_mmol" numeric(4, 2),
	"resp_rate" smallint,
	"on_oxygen" boolean,
	"consciousness" "consciousness",
	"spo2_scale" smallint NOT NULL,
	"flagged" boolean NOT NULL,
	"news2" smallint NOT NULL,
	"recorded_by" uuid NOT NULL,
	CONSTRAINT "vital_readings_centre_id_id_unique" UNIQUE("centre_id","id")
);
--> statement-breakpoint
ALTER TABLE "vital_readings" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "credentials" ADD CONSTRAINT "credentials_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credentials" ADD CONSTRAINT "credentials_given_by_users_id_fk" FOREIGN KEY ("given_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_preferences" ADD CONSTRAINT "alert_preferences_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_preferences" ADD CONSTRAINT "alert_preferences_user_id_fk" FOREIGN KEY ("centre_id","user_id") REFERENCES "public"."memberships"("centre_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_recipients" ADD CONSTRAINT "alert_recipients_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_recipients" ADD CONSTRAINT "alert_recipients_alert_id_fk" FOREIGN KEY ("centre_id","alert_id") REFERENCES "public"."alerts"("centre_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_recipients" ADD CONSTRAINT "alert_recipients_user_id_fk" FOREIGN KEY ("centre_id","user_id") REFERENCES "public"."memberships"("centre_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_acknowledged_by_fk" FOREIGN KEY ("centre_id","acknowledged_by") REFERENCES "public"."memberships"("centre_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "nurse_presence" ADD CONSTRAINT "nurse_presence_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "amendments" ADD CONSTRAINT "amendments_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "amendments" ADD CONSTRAINT "amendments_author_fk" FOREIGN KEY ("centre_id","author") REFERENCES "public"."memberships"("centre_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance" ADD CONSTRAINT "attendance_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance" ADD CONSTRAINT "attendance_user_id_fk" FOREIGN KEY ("centre_id","user_id") REFERENCES "public"."memberships"("centre_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance" ADD CONSTRAINT "attendance_corrected_by_fk" FOREIGN KEY ("centre_id","corrected_by") REFERENCES "public"."memberships"("centre_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_events" ADD CONSTRAINT "audit_events_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_events" ADD CONSTRAINT "audit_events_actor_fk" FOREIGN KEY ("centre_id","actor") REFERENCES "public"."memberships"("centre_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "care_plans" ADD CONSTRAINT "care_plans_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "care_plans" ADD CONSTRAINT "care_plans_resident_id_fk" FOREIGN KEY ("centre_id","resident_id") REFERENCES "public"."residents"("centre_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "care_tasks" ADD CONSTRAINT "care_tasks_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "care_tasks" ADD CONSTRAINT "care_tasks_plan_id_fk" FOREIGN KEY ("centre_id","plan_id") REFERENCES "public"."care_plans"("centre_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "care_tasks" ADD CONSTRAINT "care_tasks_ticked_by_fk" FOREIGN KEY ("centre_id","ticked_by") REFERENCES "public"."memberships"("centre_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "enquiries" ADD CONSTRAINT "enquiries_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "enquiry_events" ADD CONSTRAINT "enquiry_events_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "enquiry_events" ADD CONSTRAINT "enquiry_events_enquiry_id_fk" FOREIGN KEY ("centre_id","enquiry_id") REFERENCES "public"."enquiries"("centre_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "enquiry_events" ADD CONSTRAINT "enquiry_events_by_fk" FOREIGN KEY ("centre_id","by") REFERENCES "public"."memberships"("centre_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_uploaded_by_fk" FOREIGN KEY ("centre_id","uploaded_by") REFERENCES "public"."memberships"("centre_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "products" ADD CONSTRAINT "products_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_movements" ADD CONSTRAINT "stock_movements_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_movements" ADD CONSTRAINT "stock_movements_product_id_fk" FOREIGN KEY ("centre_id","product_id") REFERENCES "public"."products"("centre_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_movements" ADD CONSTRAINT "stock_movements_by_fk" FOREIGN KEY ("centre_id","by") REFERENCES "public"."memberships"("centre_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "holiday_lists" ADD CONSTRAINT "holiday_lists_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leave_adjustments" ADD CONSTRAINT "leave_adjustments_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leave_adjustments" ADD CONSTRAINT "leave_adjustments_user_id_fk" FOREIGN KEY ("centre_id","user_id") REFERENCES "public"."memberships"("centre_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leave_policies" ADD CONSTRAINT "leave_policies_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dose_records" ADD CONSTRAINT "dose_records_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dose_records" ADD CONSTRAINT "dose_records_order_version_fk" FOREIGN KEY ("centre_id","medication_id","order_version") REFERENCES "public"."medication_versions"("centre_id","medication_id","version") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dose_records" ADD CONSTRAINT "dose_records_by_fk" FOREIGN KEY ("centre_id","by") REFERENCES "public"."memberships"("centre_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "medication_versions" ADD CONSTRAINT "medication_versions_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "medication_versions" ADD CONSTRAINT "medication_versions_medication_id_fk" FOREIGN KEY ("centre_id","medication_id") REFERENCES "public"."medications"("centre_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "medication_versions" ADD CONSTRAINT "medication_versions_entered_by_fk" FOREIGN KEY ("centre_id","entered_by") REFERENCES "public"."memberships"("centre_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "medications" ADD CONSTRAINT "medications_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "medications" ADD CONSTRAINT "medications_resident_id_fk" FOREIGN KEY ("centre_id","resident_id") REFERENCES "public"."residents"("centre_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "medications" ADD CONSTRAINT "medications_stopped_by_fk" FOREIGN KEY ("centre_id","stopped_by") REFERENCES "public"."memberships"("centre_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "missed_dose_sweeps" ADD CONSTRAINT "missed_dose_sweeps_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "missed_doses" ADD CONSTRAINT "missed_doses_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "missed_doses" ADD CONSTRAINT "missed_doses_resident_id_fk" FOREIGN KEY ("centre_id","resident_id") REFERENCES "public"."residents"("centre_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "channel_reads" ADD CONSTRAINT "channel_reads_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "channel_reads" ADD CONSTRAINT "channel_reads_channel_id_fk" FOREIGN KEY ("centre_id","channel_id") REFERENCES "public"."channels"("centre_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "channel_reads" ADD CONSTRAINT "channel_reads_user_id_fk" FOREIGN KEY ("centre_id","user_id") REFERENCES "public"."memberships"("centre_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "channels" ADD CONSTRAINT "channels_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_channel_id_fk" FOREIGN KEY ("centre_id","channel_id") REFERENCES "public"."channels"("centre_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_fk" FOREIGN KEY ("centre_id","sender") REFERENCES "public"."memberships"("centre_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_resident_id_fk" FOREIGN KEY ("centre_id","resident_id") REFERENCES "public"."residents"("centre_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_author_fk" FOREIGN KEY ("centre_id","author") REFERENCES "public"."memberships"("centre_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payslips" ADD CONSTRAINT "payslips_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payslips" ADD CONSTRAINT "payslips_user_id_fk" FOREIGN KEY ("centre_id","user_id") REFERENCES "public"."memberships"("centre_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payslips" ADD CONSTRAINT "payslips_file_path_fk" FOREIGN KEY ("centre_id","file_path") REFERENCES "public"."files"("centre_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_requester_fk" FOREIGN KEY ("centre_id","requester") REFERENCES "public"."memberships"("centre_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_approver_fk" FOREIGN KEY ("centre_id","approver") REFERENCES "public"."memberships"("centre_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_withdrawn_by_fk" FOREIGN KEY ("centre_id","withdrawn_by") REFERENCES "public"."memberships"("centre_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_product_id_fk" FOREIGN KEY ("centre_id","product_id") REFERENCES "public"."products"("centre_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_file_id_fk" FOREIGN KEY ("centre_id","file_id") REFERENCES "public"."files"("centre_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "resident_absences" ADD CONSTRAINT "resident_absences_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "resident_absences" ADD CONSTRAINT "resident_absences_resident_id_fk" FOREIGN KEY ("centre_id","resident_id") REFERENCES "public"."residents"("centre_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "resident_absences" ADD CONSTRAINT "resident_absences_reviewed_by_fk" FOREIGN KEY ("centre_id","reviewed_by") REFERENCES "public"."memberships"("centre_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "residents" ADD CONSTRAINT "residents_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "residents" ADD CONSTRAINT "residents_photo_id_fk" FOREIGN KEY ("centre_id","photo_id") REFERENCES "public"."files"("centre_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shift_presets" ADD CONSTRAINT "shift_presets_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_user_id_fk" FOREIGN KEY ("centre_id","user_id") REFERENCES "public"."memberships"("centre_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vacated_shifts" ADD CONSTRAINT "vacated_shifts_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vacated_shifts" ADD CONSTRAINT "vacated_shifts_user_id_fk" FOREIGN KEY ("centre_id","user_id") REFERENCES "public"."memberships"("centre_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_sent_by_fk" FOREIGN KEY ("centre_id","sent_by") REFERENCES "public"."memberships"("centre_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "held_writes" ADD CONSTRAINT "held_writes_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "held_writes" ADD CONSTRAINT "held_writes_author_fk" FOREIGN KEY ("centre_id","author") REFERENCES "public"."memberships"("centre_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vital_readings" ADD CONSTRAINT "vital_readings_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vital_readings" ADD CONSTRAINT "vital_readings_resident_id_fk" FOREIGN KEY ("centre_id","resident_id") REFERENCES "public"."residents"("centre_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vital_readings" ADD CONSTRAINT "vital_readings_recorded_by_fk" FOREIGN KEY ("centre_id","recorded_by") REFERENCES "public"."memberships"("centre_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "alert_recipients_inbox" ON "alert_recipients" USING btree ("centre_id","user_id","raised_at","position");--> statement-breakpoint
CREATE INDEX "alert_recipients_unread" ON "alert_recipients" USING btree ("centre_id","user_id") WHERE "alert_recipients"."read_at" is null;--> statement-breakpoint
CREATE INDEX "alerts_centre_id_subject_id_index" ON "alerts" USING btree ("centre_id","subject_id");--> statement-breakpoint
CREATE INDEX "alerts_centre_id_answer_due_at_index" ON "alerts" USING btree ("centre_id","answer_due_at") WHERE "alerts"."answer_due_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "attendance_one_open" ON "attendance" USING btree ("user_id") WHERE "attendance"."clock_out" is null;--> statement-breakpoint
CREATE INDEX "attendance_unsettled" ON "attendance" USING btree ("centre_id","clock_in") WHERE "attendance"."clock_out" is null or "attendance"."overran";--> statement-breakpoint
CREATE INDEX "attendance_centre_id_day_index" ON "attendance" USING btree ("centre_id","day");--> statement-breakpoint
CREATE INDEX "attendance_centre_id_user_id_day_index" ON "attendance" USING btree ("centre_id","user_id","day");--> statement-breakpoint
CREATE INDEX "audit_events_centre_id_subject_id_index" ON "audit_events" USING btree ("centre_id","subject_id");--> statement-breakpoint
CREATE INDEX "care_plans_centre_id_resident_id_sequence_index" ON "care_plans" USING btree ("centre_id","resident_id","sequence");--> statement-breakpoint
CREATE INDEX "care_tasks_centre_id_plan_id_index" ON "care_tasks" USING btree ("centre_id","plan_id");--> statement-breakpoint
CREATE INDEX "memberships_user_id_index" ON "memberships" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "memberships_staff_no_unique" ON "memberships" USING btree ("centre_id",upper("staff_no")) WHERE "memberships"."staff_no" <> '';--> statement-breakpoint
CREATE INDEX "enquiries_centre_id_stage_stage_changed_at_id_index" ON "enquiries" USING btree ("centre_id","stage","stage_changed_at","id");--> statement-breakpoint
CREATE INDEX "enquiries_centre_id_created_at_id_index" ON "enquiries" USING btree ("centre_id","created_at","id");--> statement-breakpoint
CREATE INDEX "enquiries_centre_id_next_follow_up_id_index" ON "enquiries" USING btree ("centre_id","next_follow_up","id");--> statement-breakpoint
CREATE INDEX "enquiries_centre_id_phone_e164_index" ON "enquiries" USING btree ("centre_id","phone_e164");--> statement-breakpoint
CREATE INDEX "enquiry_events_centre_id_enquiry_id_version_index" ON "enquiry_events" USING btree ("centre_id","enquiry_id","version");--> statement-breakpoint
CREATE INDEX "files_centre_id_uploaded_by_index" ON "files" USING btree ("centre_id","uploaded_by") WHERE "files"."attached_to" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "products_sku" ON "products" USING btree ("centre_id",lower("sku"));--> statement-breakpoint
CREATE INDEX "products_centre_id_name_id_index" ON "products" USING btree ("centre_id","name","id");--> statement-breakpoint
CREATE INDEX "stock_movements_centre_id_product_id_sequence_id_index" ON "stock_movements" USING btree ("centre_id","product_id","sequence","id");--> statement-breakpoint
CREATE INDEX "dose_records_centre_id_medication_id_day_index" ON "dose_records" USING btree ("centre_id","medication_id","day");--> statement-breakpoint
CREATE INDEX "dose_records_centre_id_day_index" ON "dose_records" USING btree ("centre_id","day");--> statement-breakpoint
CREATE INDEX "medications_centre_id_resident_id_created_at_id_index" ON "medications" USING btree ("centre_id","resident_id","created_at","id");--> statement-breakpoint
CREATE INDEX "medications_centre_id_changed_in_index" ON "medications" USING btree ("centre_id","changed_in");--> statement-breakpoint
CREATE INDEX "medications_centre_id_last_day_index" ON "medications" USING btree ("centre_id","last_day");--> statement-breakpoint
CREATE INDEX "missed_doses_centre_id_day_index" ON "missed_doses" USING btree ("centre_id","day");--> statement-breakpoint
CREATE UNIQUE INDEX "channels_name" ON "channels" USING btree ("centre_id",lower("name"));--> statement-breakpoint
CREATE INDEX "messages_centre_id_sender_sent_at_index" ON "messages" USING btree ("centre_id","sender","sent_at");--> statement-breakpoint
CREATE INDEX "notes_centre_id_resident_id_acted_at_sequence_index" ON "notes" USING btree ("centre_id","resident_id","acted_at","sequence");--> statement-breakpoint
CREATE INDEX "notes_centre_id_resident_id_type_acted_at_index" ON "notes" USING btree ("centre_id","resident_id","type","acted_at");--> statement-breakpoint
CREATE UNIQUE INDEX "payslips_centre_id_user_id_month_index" ON "payslips" USING btree ("centre_id","user_id","month") WHERE "payslips"."published_at" is not null;--> statement-breakpoint
CREATE INDEX "payslips_centre_id_month_index" ON "payslips" USING btree ("centre_id","month");--> statement-breakpoint
CREATE INDEX "payslips_centre_id_file_path_index" ON "payslips" USING btree ("centre_id","file_path");--> statement-breakpoint
CREATE INDEX "outbox_due_at_index" ON "outbox" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "requests_centre_id_created_at_id_index" ON "requests" USING btree ("centre_id","created_at","id");--> statement-breakpoint
CREATE INDEX "requests_centre_id_status_created_at_id_index" ON "requests" USING btree ("centre_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "requests_centre_id_requester_created_at_id_index" ON "requests" USING btree ("centre_id","requester","created_at","id");--> statement-breakpoint
CREATE INDEX "requests_centre_id_decided_at_id_index" ON "requests" USING btree ("centre_id","decided_at","id");--> statement-breakpoint
CREATE INDEX "requests_centre_id_leave_to_index" ON "requests" USING btree ("centre_id","leave_to");--> statement-breakpoint
CREATE INDEX "resident_absences_centre_id_ends_at_index" ON "resident_absences" USING btree ("centre_id","ends_at");--> statement-breakpoint
CREATE INDEX "resident_absences_centre_id_resident_id_starts_at_index" ON "resident_absences" USING btree ("centre_id","resident_id","starts_at");--> statement-breakpoint
CREATE INDEX "residents_centre_id_name_id_index" ON "residents" USING btree ("centre_id","name","id");--> statement-breakpoint
CREATE INDEX "shifts_centre_id_day_index" ON "shifts" USING btree ("centre_id","day");--> statement-breakpoint
CREATE INDEX "shifts_centre_id_user_id_day_index" ON "shifts" USING btree ("centre_id","user_id","day");--> statement-breakpoint
CREATE INDEX "vacated_shifts_centre_id_user_id_day_index" ON "vacated_shifts" USING btree ("centre_id","user_id","day");--> statement-breakpoint
CREATE INDEX "held_writes_centre_id_state_acted_at_index" ON "held_writes" USING btree ("centre_id","state","acted_at");--> statement-breakpoint
CREATE INDEX "vital_readings_centre_id_resident_id_taken_at_sequence_index" ON "vital_readings" USING btree ("centre_id","resident_id","taken_at","sequence");--> statement-breakpoint
CREATE INDEX "vital_readings_centre_id_taken_at_index" ON "vital_readings" USING btree ("centre_id","taken_at");--> statement-breakpoint
CREATE INDEX "vital_readings_glucose_index" ON "vital_readings" USING btree ("centre_id","resident_id","taken_at") WHERE "vital_readings"."glucose_mmol" is not null;--> statement-breakpoint
CREATE POLICY "current_centre_only" ON "alert_preferences" AS PERMISSIVE FOR ALL TO public USING ("alert_preferences"."centre_id" = (select current_centre()));--> statement-breakpoint
CREATE POLICY "current_centre_only" ON "alert_recipients" AS PERMISSIVE FOR ALL TO public USING ("alert_recipients"."centre_id" = (select current_centre()));--> statement-breakpoint
CREATE POLICY "current_centre_only" ON "alerts" AS PERMISSIVE FOR ALL TO public USING ("alerts"."centre_id" = (select current_centre()));--> statement-breakpoint
CREATE POLICY "current_centre_only" ON "nurse_presence" AS PERMISSIVE FOR ALL TO public USING ("nurse_presence"."centre_id" = (select current_centre()));--> statement-breakpoint
CREATE POLICY "current_centre_only" ON "amendments" AS PERMISSIVE FOR ALL TO public USING ("amendments"."centre_id" = (select current_centre()));--> statement-breakpoint
CREATE POLICY "current_centre_only" ON "attendance" AS PERMISSIVE FOR ALL TO public USING ("attendance"."centre_id" = (select current_centre()));--> statement-breakpoint
CREATE POLICY "current_centre_only" ON "audit_events" AS PERMISSIVE FOR ALL TO public USING ("audit_events"."centre_id" = (select current_centre()));--> statement-breakpoint
CREATE POLICY "current_centre_only" ON "care_plans" AS PERMISSIVE FOR ALL TO public USING ("care_plans"."centre_id" = (select current_centre()));--> statement-breakpoint
CREATE POLICY "current_centre_only" ON "care_tasks" AS PERMISSIVE FOR ALL TO public USING ("care_tasks"."centre_id" = (select current_centre()));--> statement-breakpoint
CREATE POLICY "current_centre_only" ON "centres" AS PERMISSIVE FOR ALL TO public USING ("centres"."id" = (select current_centre()));--> statement-breakpoint
CREATE POLICY "current_centre_only" ON "memberships" AS PERMISSIVE FOR ALL TO public USING ("memberships"."centre_id" = (select current_centre()));--> statement-breakpoint
CREATE POLICY "current_centre_only" ON "enquiries" AS PERMISSIVE FOR ALL TO public USING ("enquiries"."centre_id" = (select current_centre()));--> statement-breakpoint
CREATE POLICY "current_centre_only" ON "enquiry_events" AS PERMISSIVE FOR ALL TO public USING ("enquiry_events"."centre_id" = (select current_centre()));--> statement-breakpoint
CREATE POLICY "current_centre_only" ON "files" AS PERMISSIVE FOR ALL TO public USING ("files"."centre_id" = (select current_centre()));--> statement-breakpoint
CREATE POLICY "current_centre_only" ON "products" AS PERMISSIVE FOR ALL TO public USING ("products"."centre_id" = (select current_centre()));--> statement-breakpoint
CREATE POLICY "current_centre_only" ON "stock_movements" AS PERMISSIVE FOR ALL TO public USING ("stock_movements"."centre_id" = (select current_centre()));--> statement-breakpoint
CREATE POLICY "current_centre_only" ON "holiday_lists" AS PERMISSIVE FOR ALL TO public USING ("holiday_lists"."centre_id" = (select current_centre()));--> statement-breakpoint
CREATE POLICY "current_centre_only" ON "leave_adjustments" AS PERMISSIVE FOR ALL TO public USING ("leave_adjustments"."centre_id" = (select current_centre()));--> statement-breakpoint
CREATE POLICY "current_centre_only" ON "leave_policies" AS PERMISSIVE FOR ALL TO public USING ("leave_policies"."centre_id" = (select current_centre()));--> statement-breakpoint
CREATE POLICY "current_centre_only" ON "dose_records" AS PERMISSIVE FOR ALL TO public USING ("dose_records"."centre_id" = (select current_centre()));--> statement-breakpoint
CREATE POLICY "current_centre_only" ON "medication_versions" AS PERMISSIVE FOR ALL TO public USING ("medication_versions"."centre_id" = (select current_centre()));--> statement-breakpoint
CREATE POLICY "current_centre_only" ON "medications" AS PERMISSIVE FOR ALL TO public USING ("medications"."centre_id" = (select current_centre()));--> statement-breakpoint
CREATE POLICY "current_centre_only" ON "missed_dose_sweeps" AS PERMISSIVE FOR ALL TO public USING ("missed_dose_sweeps"."centre_id" = (select current_centre()));--> statement-breakpoint
CREATE POLICY "current_centre_only" ON "missed_doses" AS PERMISSIVE FOR ALL TO public USING ("missed_doses"."centre_id" = (select current_centre()));--> statement-breakpoint
CREATE POLICY "current_centre_only" ON "channel_reads" AS PERMISSIVE FOR ALL TO public USING ("channel_reads"."centre_id" = (select current_centre()));--> statement-breakpoint
CREATE POLICY "current_centre_only" ON "channels" AS PERMISSIVE FOR ALL TO public USING ("channels"."centre_id" = (select current_centre()));--> statement-breakpoint
CREATE POLICY "current_centre_only" ON "messages" AS PERMISSIVE FOR ALL TO public USING ("messages"."centre_id" = (select current_centre()));--> statement-breakpoint
CREATE POLICY "current_centre_only" ON "notes" AS PERMISSIVE FOR ALL TO public USING ("notes"."centre_id" = (select current_centre()));--> statement-breakpoint
CREATE POLICY "current_centre_only" ON "payslips" AS PERMISSIVE FOR ALL TO public USING ("payslips"."centre_id" = (select current_centre()));--> statement-breakpoint
CREATE POLICY "current_centre_only" ON "requests" AS PERMISSIVE FOR ALL TO public USING ("requests"."centre_id" = (select current_centre()));--> statement-breakpoint
CREATE POLICY "current_centre_only" ON "resident_absences" AS PERMISSIVE FOR ALL TO public USING ("resident_absences"."centre_id" = (select current_centre()));--> statement-breakpoint
CREATE POLICY "current_centre_only" ON "residents" AS PERMISSIVE FOR ALL TO public USING ("residents"."centre_id" = (select current_centre()));--> statement-breakpoint
CREATE POLICY "current_centre_only" ON "shift_presets" AS PERMISSIVE FOR ALL TO public USING ("shift_presets"."centre_id" = (select current_centre()));--> statement-breakpoint
CREATE POLICY "current_centre_only" ON "shifts" AS PERMISSIVE FOR ALL TO public USING ("shifts"."centre_id" = (select current_centre()));--> statement-breakpoint
CREATE POLICY "current_centre_only" ON "vacated_shifts" AS PERMISSIVE FOR ALL TO public USING ("vacated_shifts"."centre_id" = (select current_centre()));--> statement-breakpoint
CREATE POLICY "current_centre_only" ON "invitations" AS PERMISSIVE FOR ALL TO public USING ("invitations"."centre_id" = (select current_centre()));--> statement-breakpoint
CREATE POLICY "current_centre_only" ON "held_writes" AS PERMISSIVE FOR ALL TO public USING ("held_writes"."centre_id" = (select current_centre()));--> statement-breakpoint
CREATE POLICY "current_centre_only" ON "vital_readings" AS PERMISSIVE FOR ALL TO public USING ("vital_readings"."centre_id" = (select current_centre()));