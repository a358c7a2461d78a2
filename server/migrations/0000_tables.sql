CREATE TYPE "public"."user_role" AS ENUM('parent', 'student', 'tutor');--> statement-breakpoint
CREATE TYPE "public"."booking_payment" AS ENUM('on_hold', 'released', 'charged', 'refunded');--> statement-breakpoint
CREATE TYPE "public"."booking_status" AS ENUM('booked', 'held', 'cancelled', 'no_show');--> statement-breakpoint
CREATE TYPE "public"."reminder_stage" AS ENUM('none', 'day_before', 'hour_before', 'unmarked');--> statement-breakpoint
CREATE TYPE "public"."report_status" AS ENUM('open', 'refunded', 'declined');--> statement-breakpoint
CREATE TYPE "public"."series_state" AS ENUM('active', 'ended', 'missed', 'linked');--> statement-breakpoint
CREATE TYPE "public"."ledger_type" AS ENUM('purchase', 'bonus', 'hold', 'release', 'charge', 'refund', 'adjustment');--> statement-breakpoint
CREATE TYPE "public"."payment_method" AS ENUM('card', 'transfer');--> statement-breakpoint
CREATE TYPE "public"."purchase_status" AS ENUM('pending', 'succeeded', 'failed');--> statement-breakpoint
CREATE TYPE "public"."transfer_doubt" AS ENUM('no_reference', 'several_references', 'look_alike', 'other_currency', 'other_amount', 'card_purchase', 'late', 'paid_again');--> statement-breakpoint
CREATE TYPE "public"."transfer_status" AS ENUM('matching', 'waiting', 'credited', 'attached', 'set_aside');--> statement-breakpoint
CREATE TYPE "public"."tutor_status" AS ENUM('pending', 'approved', 'declined', 'suspended');--> statement-breakpoint
CREATE TABLE "remembered_answers" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"fingerprint" text NOT NULL,
	"answer" json,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "remembered_answers_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	"push_token" text
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"role" "user_role" NOT NULL,
	"name" text NOT NULL,
	"email" text,
	"password_hash" text,
	"sign_up_key" text,
	"reset_code_hash" text,
	"reset_code_expires_at" timestamp (3) with time zone,
	"email_notes" boolean DEFAULT false NOT NULL,
	"email_notices" boolean DEFAULT false NOT NULL,
	"email_asked" boolean DEFAULT false NOT NULL,
	"push_on" boolean DEFAULT true NOT NULL,
	"timezone" text NOT NULL,
	"feed_token" text,
	"top_up_warned_for" date,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_feed_token_unique" UNIQUE("feed_token")
);
--> statement-breakpoint
CREATE TABLE "agency" (
	"only_row" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"name" text DEFAULT 'Chalkhour' NOT NULL,
	"contact" text DEFAULT '' NOT NULL,
	"currency" text DEFAULT 'GBP' NOT NULL,
	"timezone" text DEFAULT 'Europe/London' NOT NULL,
	"bank_details" text DEFAULT '' NOT NULL,
	"subjects" text[] DEFAULT '{}' NOT NULL,
	"levels" text[] DEFAULT '{}' NOT NULL,
	CONSTRAINT "agency_has_one_row" CHECK (only_row)
);
--> statement-breakpoint
CREATE TABLE "links" (
	"parent_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"seat" smallint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "links_student_id_parent_id_pk" PRIMARY KEY("student_id","parent_id"),
	CONSTRAINT "links_seat_taken_once" UNIQUE("student_id","seat"),
	CONSTRAINT "links_two_seats" CHECK (seat in (1, 2))
);
--> statement-breakpoint
CREATE TABLE "students" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"level" text,
	"link_code" text,
	"link_code_expires_at" timestamp (3) with time zone,
	"delegated_by" uuid,
	"monthly_limit" integer,
	CONSTRAINT "students_link_code_drawn" UNIQUE("link_code")
);
--> statement-breakpoint
CREATE TABLE "bookings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"student_id" uuid NOT NULL,
	"tutor_id" uuid NOT NULL,
	"payer_id" uuid NOT NULL,
	"booked_by_id" uuid NOT NULL,
	"subject" text NOT NULL,
	"level" text NOT NULL,
	"location" text NOT NULL,
	"duration_min" smallint NOT NULL,
	"thread_id" uuid NOT NULL,
	"series_id" uuid,
	"series_date" date,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"cost_credits" integer NOT NULL,
	"status" "booking_status" DEFAULT 'booked' NOT NULL,
	"payment" "booking_payment" DEFAULT 'on_hold' NOT NULL,
	"proposed_start" timestamp (3) with time zone,
	"reminded" "reminder_stage" DEFAULT 'none' NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"revised_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "bookings_cost_positive" CHECK (cost_credits >= 1),
	CONSTRAINT "bookings_duration_agrees" CHECK (ends_at - starts_at = duration_min * interval '1 minute'),
	CONSTRAINT "bookings_held_while_booked" CHECK ((status = 'booked') = (payment = 'on_hold'))
);
--> statement-breakpoint
CREATE TABLE "notes" (
	"booking_id" uuid PRIMARY KEY NOT NULL,
	"text" text DEFAULT '' NOT NULL,
	"homework" text DEFAULT '' NOT NULL,
	"draft" jsonb,
	"homework_done" boolean DEFAULT false NOT NULL,
	"published_at" timestamp (3) with time zone,
	"emailed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"booking_id" uuid PRIMARY KEY NOT NULL,
	"reporter_id" uuid NOT NULL,
	"text" text NOT NULL,
	"status" "report_status" DEFAULT 'open' NOT NULL,
	"outcome" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "series" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"student_id" uuid NOT NULL,
	"tutor_id" uuid NOT NULL,
	"payer_id" uuid NOT NULL,
	"booked_by_id" uuid NOT NULL,
	"subject" text NOT NULL,
	"level" text NOT NULL,
	"location" text NOT NULL,
	"duration_min" smallint NOT NULL,
	"state" "series_state" NOT NULL,
	"start_min" smallint NOT NULL,
	"first_date" date NOT NULL,
	"next_date" date NOT NULL,
	"next_generate_date" date NOT NULL,
	"skipped_dates" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"short_dates" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"misses" smallint DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "messages_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"thread_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "threads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"student_id" uuid NOT NULL,
	"tutor_id" uuid NOT NULL,
	"active_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "threads_one_per_pair" UNIQUE("student_id","tutor_id")
);
--> statement-breakpoint
CREATE TABLE "ledger" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "ledger_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"account_id" uuid NOT NULL,
	"type" "ledger_type" NOT NULL,
	"amount" integer NOT NULL,
	"booking_id" uuid,
	"tutor_id" uuid,
	"purchase_id" uuid,
	"reason" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ledger_sign_suits_type" CHECK (case when type in ('hold', 'charge') then amount < 0 when type = 'adjustment' then amount <> 0 and reason is not null else amount > 0 end)
);
--> statement-breakpoint
CREATE TABLE "packages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"price_minor" integer NOT NULL,
	"currency" text NOT NULL,
	"base_credits" integer NOT NULL,
	"bonus_credits" integer NOT NULL,
	"active_from" timestamp (3) with time zone NOT NULL,
	"active_to" timestamp (3) with time zone,
	CONSTRAINT "packages_sound" CHECK (price_minor > 0 and base_credits > 0 and bonus_credits >= 0)
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" integer GENERATED ALWAYS AS IDENTITY (sequence name "purchases_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"payer_id" uuid NOT NULL,
	"package_id" uuid,
	"package_name" text NOT NULL,
	"price_minor" integer NOT NULL,
	"currency" text NOT NULL,
	"base_credits" integer NOT NULL,
	"bonus_credits" integer NOT NULL,
	"method" "payment_method" NOT NULL,
	"payment_ref" text NOT NULL,
	"status" "purchase_status" DEFAULT 'pending' NOT NULL,
	"message" text,
	"awaits_processor" boolean DEFAULT false NOT NULL,
	"paid_late" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"settled_at" timestamp (3) with time zone,
	CONSTRAINT "purchases_payment_ref_drawn" UNIQUE("payment_ref"),
	CONSTRAINT "purchases_sound" CHECK (price_minor > 0 and base_credits > 0 and bonus_credits >= 0)
);
--> statement-breakpoint
CREATE TABLE "wallets" (
	"account_id" uuid PRIMARY KEY NOT NULL,
	"available" integer DEFAULT 0 NOT NULL,
	"held" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "wallets_never_negative" CHECK (available >= 0 and held >= 0)
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "notices_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"student_id" uuid,
	"kind" text NOT NULL,
	"title" jsonb NOT NULL,
	"body" jsonb NOT NULL,
	"target" jsonb NOT NULL,
	"read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "administrators" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"password_hash" text,
	CONSTRAINT "administrators_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "audit_log" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_log_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"administrator_id" uuid NOT NULL,
	"did" text NOT NULL,
	"person_id" uuid,
	"reason" text,
	"link" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ledger_totals" (
	"only_row" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"through_id" bigint NOT NULL,
	"timezone" text NOT NULL,
	"months" jsonb NOT NULL,
	CONSTRAINT "ledger_totals_has_one_row" CHECK (only_row)
);
--> statement-breakpoint
CREATE TABLE "office_sessions" (
	"id" text PRIMARY KEY NOT NULL,
	"administrator_id" uuid NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	"confirmation" text
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "bank_statements" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" integer GENERATED ALWAYS AS IDENTITY (sequence name "bank_statements_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"filename" text NOT NULL,
	"file" "bytea",
	"layout" text,
	"left_out" jsonb,
	"created_at" timestamp (3) with time zone NOT NULL,
	"imported_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "transfers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" integer GENERATED ALWAYS AS IDENTITY (sequence name "transfers_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"statement_id" uuid NOT NULL,
	"date" date NOT NULL,
	"amount_minor" integer NOT NULL,
	"currency" text NOT NULL,
	"text" text NOT NULL,
	"status" "transfer_status" NOT NULL,
	"doubt" "transfer_doubt",
	"quoted_id" uuid,
	"purchase_id" uuid,
	CONSTRAINT "transfers_one_per_purchase" UNIQUE("purchase_id"),
	CONSTRAINT "transfers_money_in" CHECK (amount_minor > 0),
	CONSTRAINT "transfers_settled_by_a_purchase" CHECK ((status in ('credited', 'attached')) = (purchase_id is not null))
);
--> statement-breakpoint
CREATE TABLE "calendar_changes" (
	"tutor_id" uuid PRIMARY KEY NOT NULL,
	"changed_in" "xid8" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tutors" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"status" "tutor_status" DEFAULT 'pending' NOT NULL,
	"status_reason" text,
	"bio" text DEFAULT '' NOT NULL,
	"subjects" text[] DEFAULT '{}' NOT NULL,
	"levels" text[] DEFAULT '{}' NOT NULL,
	"locations" text[] DEFAULT '{}' NOT NULL,
	"rate_per_hour" integer,
	"meeting_url" text,
	"timezone" text NOT NULL,
	"blocks" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"blocked_dates" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"extra_hours" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"min_notice_hours" integer DEFAULT 0 NOT NULL,
	"gap_min" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "tutors_rate_positive" CHECK (rate_per_hour >= 1)
);
--> statement-breakpoint
CREATE TABLE "waits" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"tutor_id" uuid NOT NULL,
	"weekdays" smallint[] NOT NULL,
	"start_min" smallint NOT NULL,
	"end_min" smallint NOT NULL,
	"duration_min" smallint NOT NULL,
	"last_date" date NOT NULL,
	"timezone" text NOT NULL,
	CONSTRAINT "waits_one_per_tutor" UNIQUE("user_id","tutor_id")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "links" ADD CONSTRAINT "links_parent_id_users_id_fk" FOREIGN KEY ("parent_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "links" ADD CONSTRAINT "links_student_id_users_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "students" ADD CONSTRAINT "students_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_student_id_users_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_tutor_id_users_id_fk" FOREIGN KEY ("tutor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_payer_id_users_id_fk" FOREIGN KEY ("payer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_booked_by_id_users_id_fk" FOREIGN KEY ("booked_by_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_series_id_series_id_fk" FOREIGN KEY ("series_id") REFERENCES "public"."series"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "series" ADD CONSTRAINT "series_student_id_users_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "series" ADD CONSTRAINT "series_tutor_id_users_id_fk" FOREIGN KEY ("tutor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "series" ADD CONSTRAINT "series_payer_id_users_id_fk" FOREIGN KEY ("payer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "series" ADD CONSTRAINT "series_booked_by_id_users_id_fk" FOREIGN KEY ("booked_by_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_student_id_users_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_tutor_id_users_id_fk" FOREIGN KEY ("tutor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger" ADD CONSTRAINT "ledger_account_id_wallets_account_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."wallets"("account_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger" ADD CONSTRAINT "ledger_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger" ADD CONSTRAINT "ledger_purchase_id_purchases_id_fk" FOREIGN KEY ("purchase_id") REFERENCES "public"."purchases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_payer_id_users_id_fk" FOREIGN KEY ("payer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_package_id_packages_id_fk" FOREIGN KEY ("package_id") REFERENCES "public"."packages"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wallets" ADD CONSTRAINT "wallets_account_id_users_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_log" ADD CONSTRAINT "audit_log_administrator_id_administrators_id_fk" FOREIGN KEY ("administrator_id") REFERENCES "public"."administrators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_log" ADD CONSTRAINT "audit_log_person_id_users_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "office_sessions" ADD CONSTRAINT "office_sessions_administrator_id_administrators_id_fk" FOREIGN KEY ("administrator_id") REFERENCES "public"."administrators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_statement_id_bank_statements_id_fk" FOREIGN KEY ("statement_id") REFERENCES "public"."bank_statements"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_quoted_id_purchases_id_fk" FOREIGN KEY ("quoted_id") REFERENCES "public"."purchases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_purchase_id_purchases_id_fk" FOREIGN KEY ("purchase_id") REFERENCES "public"."purchases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tutors" ADD CONSTRAINT "tutors_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "waits" ADD CONSTRAINT "waits_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "waits" ADD CONSTRAINT "waits_tutor_id_users_id_fk" FOREIGN KEY ("tutor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_push_token" ON "sessions" USING btree ("push_token");--> statement-breakpoint
CREATE INDEX "links_parent" ON "links" USING btree ("parent_id");--> statement-breakpoint
CREATE INDEX "bookings_tutor" ON "bookings" USING btree ("tutor_id","starts_at","id");--> statement-breakpoint
CREATE INDEX "bookings_student" ON "bookings" USING btree ("student_id","starts_at","id");--> statement-breakpoint
CREATE INDEX "bookings_thread" ON "bookings" USING btree ("thread_id","status");--> statement-breakpoint
CREATE INDEX "bookings_holding" ON "bookings" USING btree ("payer_id","starts_at","id") WHERE status = 'booked';--> statement-breakpoint
CREATE INDEX "bookings_to_remind" ON "bookings" USING btree ("reminded","starts_at") WHERE status = 'booked';--> statement-breakpoint
CREATE INDEX "bookings_unmarked" ON "bookings" USING btree ("starts_at") WHERE status = 'booked';--> statement-breakpoint
CREATE UNIQUE INDEX "bookings_one_per_series_week" ON "bookings" USING btree ("series_id","series_date") WHERE status <> 'cancelled' and series_id is not null;--> statement-breakpoint
CREATE INDEX "reports_open" ON "reports" USING btree ("created_at") WHERE status = 'open';--> statement-breakpoint
CREATE INDEX "reports_reporter" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "series_tutor" ON "series" USING btree ("tutor_id","state");--> statement-breakpoint
CREATE INDEX "series_student" ON "series" USING btree ("student_id");--> statement-breakpoint
CREATE INDEX "series_payer" ON "series" USING btree ("payer_id");--> statement-breakpoint
CREATE INDEX "series_due" ON "series" USING btree ("next_generate_date") WHERE state = 'active';--> statement-breakpoint
CREATE INDEX "messages_thread" ON "messages" USING btree ("thread_id","id");--> statement-breakpoint
CREATE INDEX "messages_author" ON "messages" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "threads_tutor" ON "threads" USING btree ("tutor_id");--> statement-breakpoint
CREATE INDEX "ledger_history" ON "ledger" USING btree ("account_id","created_at","id") WHERE type not in ('hold', 'release');--> statement-breakpoint
CREATE INDEX "ledger_earnings" ON "ledger" USING btree ("tutor_id","created_at","amount") WHERE type in ('charge', 'refund');--> statement-breakpoint
CREATE UNIQUE INDEX "ledger_once_per_booking" ON "ledger" USING btree ("booking_id","type") WHERE booking_id is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "ledger_once_per_purchase" ON "ledger" USING btree ("purchase_id","type") WHERE purchase_id is not null;--> statement-breakpoint
CREATE INDEX "purchases_payer" ON "purchases" USING btree ("payer_id","number");--> statement-breakpoint
CREATE INDEX "purchases_pending" ON "purchases" USING btree ("created_at") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "purchases_awaiting_processor" ON "purchases" USING btree ("id") WHERE awaits_processor;--> statement-breakpoint
CREATE INDEX "purchases_paid_late" ON "purchases" USING btree ("created_at") WHERE paid_late;--> statement-breakpoint
CREATE INDEX "purchases_sales" ON "purchases" USING btree ("settled_at") WHERE status = 'succeeded';--> statement-breakpoint
CREATE INDEX "notices_inbox" ON "notices" USING btree ("user_id","id");--> statement-breakpoint
CREATE INDEX "notices_unread" ON "notices" USING btree ("user_id","kind") WHERE not read;--> statement-breakpoint
CREATE INDEX "notices_student" ON "notices" USING btree ("student_id");--> statement-breakpoint
CREATE INDEX "audit_log_person" ON "audit_log" USING btree ("person_id","id");--> statement-breakpoint
CREATE INDEX "bank_statements_order" ON "bank_statements" USING btree ("number");--> statement-breakpoint
CREATE INDEX "transfers_alike" ON "transfers" USING btree ("date","amount_minor");--> statement-breakpoint
CREATE INDEX "transfers_status" ON "transfers" USING btree ("status","number");--> statement-breakpoint
CREATE INDEX "transfers_statement" ON "transfers" USING btree ("statement_id","status");--> statement-breakpoint
CREATE INDEX "transfers_quoting" ON "transfers" USING btree ("quoted_id");--> statement-breakpoint
CREATE INDEX "calendar_changes_order" ON "calendar_changes" USING btree ("changed_in");--> statement-breakpoint
CREATE INDEX "tutors_status" ON "tutors" USING btree ("status");--> statement-breakpoint
CREATE INDEX "waits_tutor" ON "waits" USING btree ("tutor_id");