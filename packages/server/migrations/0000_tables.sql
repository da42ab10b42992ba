CREATE SEQUENCE "public"."upload_turns" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1;--> statement-breakpoint
CREATE TABLE "devices" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "devices_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"token_hash" text NOT NULL,
	CONSTRAINT "devices_by_token" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"reference" text PRIMARY KEY NOT NULL,
	"key_hash" text NOT NULL,
	"plan" text NOT NULL,
	"amount" numeric NOT NULL,
	"currency" text NOT NULL,
	"state" text DEFAULT 'pending' NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"paid_at" timestamp with time zone,
	CONSTRAINT "orders_by_key" UNIQUE("key_hash")
);
--> statement-breakpoint
CREATE TABLE "places" (
	"id" text PRIMARY KEY NOT NULL,
	"venue_id" text NOT NULL,
	"venue_name" text NOT NULL,
	"title" json NOT NULL,
	"text" json NOT NULL,
	"default_lang" text NOT NULL,
	"active" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "recordings" (
	"id" text PRIMARY KEY NOT NULL,
	"share_id" text NOT NULL,
	"size" integer NOT NULL,
	"audio" "bytea" NOT NULL,
	CONSTRAINT "recordings_by_share" UNIQUE("share_id")
);
--> statement-breakpoint
CREATE TABLE "shares" (
	"id" text PRIMARY KEY NOT NULL,
	"device_id" bigint NOT NULL,
	"key_hash" text,
	"title" text DEFAULT '' NOT NULL,
	"title_turn" bigint DEFAULT 0 NOT NULL,
	"audio_turn" bigint DEFAULT 0 NOT NULL,
	"revoked" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "shares_by_key" UNIQUE("key_hash")
);
--> statement-breakpoint
CREATE TABLE "usage_counts" (
	"day" date NOT NULL,
	"event" text NOT NULL,
	"count" bigint NOT NULL,
	CONSTRAINT "usage_counts_day_event_pk" PRIMARY KEY("day","event")
);
--> statement-breakpoint
ALTER TABLE "recordings" ADD CONSTRAINT "recordings_share_id_shares_id_fk" FOREIGN KEY ("share_id") REFERENCES "public"."shares"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shares" ADD CONSTRAINT "shares_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "places_by_venue" ON "places" USING btree ("venue_id","id");--> statement-breakpoint
CREATE INDEX "shares_by_device" ON "shares" USING btree ("device_id");