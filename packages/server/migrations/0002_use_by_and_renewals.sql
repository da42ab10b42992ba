ALTER TABLE "orders" ADD COLUMN "first_reference" text;--> statement-breakpoint
ALTER TABLE "shares" ADD COLUMN "use_by" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "shares" ADD COLUMN "use_by_upload_number" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
CREATE INDEX "orders_by_first_reference" ON "orders" USING btree ("first_reference");