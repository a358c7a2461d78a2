CREATE TYPE "public"."transfer_doubt" AS ENUM('no_reference', 'several_references', 'look_alike', 'other_currency', 'other_amount', 'card_purchase', 'late', 'paid_again');--> statement-breakpoint
CREATE TYPE "public"."transfer_status" AS ENUM('matching', 'waiting', 'credited', 'attached', 'set_aside');--> statement-breakpoint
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
CREATE TABLE "bank_statements" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" integer GENERATED ALWAYS AS IDENTITY (sequence name "bank_statements_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"filename" text NOT NULL,
	"file" "bytea",
	"encoding" text NOT NULL,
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
ALTER TABLE "audit_log" ADD CONSTRAINT "audit_log_administrator_id_administrators_id_fk" FOREIGN KEY ("administrator_id") REFERENCES "public"."administrators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_log" ADD CONSTRAINT "audit_log_person_id_users_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "office_sessions" ADD CONSTRAINT "office_sessions_administrator_id_administrators_id_fk" FOREIGN KEY ("administrator_id") REFERENCES "public"."administrators"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_statement_id_bank_statements_id_fk" FOREIGN KEY ("statement_id") REFERENCES "public"."bank_statements"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_quoted_id_purchases_id_fk" FOREIGN KEY ("quoted_id") REFERENCES "public"."purchases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_purchase_id_purchases_id_fk" FOREIGN KEY ("purchase_id") REFERENCES "public"."purchases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "audit_log_person" ON "audit_log" USING btree ("person_id","id");--> statement-breakpoint
CREATE INDEX "bank_statements_order" ON "bank_statements" USING btree ("number");--> statement-breakpoint
CREATE INDEX "transfers_alike" ON "transfers" USING btree ("date","amount_minor");--> statement-breakpoint
CREATE INDEX "transfers_status" ON "transfers" USING btree ("status","number");--> statement-breakpoint
CREATE INDEX "transfers_statement" ON "transfers" USING btree ("statement_id","status");--> statement-breakpoint
CREATE INDEX "transfers_quoting" ON "transfers" USING btree ("quoted_id");