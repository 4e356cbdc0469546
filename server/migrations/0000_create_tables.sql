CREATE TYPE "public"."install_language" AS ENUM('en', 'tr', 'de', 'it', 'fr', 'es', 'ar');--> statement-breakpoint
CREATE TYPE "public"."install_platform" AS ENUM('ios', 'android');--> statement-breakpoint
CREATE TABLE "brands" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"logo_url" text,
	"categories" text[] NOT NULL,
	"version" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "catalogue_versions" (
	"version" bigint PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "centre_brands" (
	"centre_id" text NOT NULL,
	"brand_id" text NOT NULL,
	"sort_index" integer NOT NULL,
	CONSTRAINT "centre_brands_centre_id_brand_id_pk" PRIMARY KEY("centre_id","brand_id")
);
--> statement-breakpoint
CREATE TABLE "centres" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"city" text NOT NULL,
	"nearest_city" text,
	"country_code" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"hours_text" text NOT NULL,
	"website_url" text,
	"version" bigint NOT NULL,
	CONSTRAINT "centres_coordinates" CHECK (abs("centres"."lat") <= 90 and abs("centres"."lng") <= 180)
);
--> statement-breakpoint
CREATE TABLE "countries" (
	"code" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"currency_code" text NOT NULL,
	"flag_url" text,
	"version" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "offers" (
	"id" text PRIMARY KEY NOT NULL,
	"centre_id" text NOT NULL,
	"brand_id" text NOT NULL,
	"title" text NOT NULL,
	"discount_text" text NOT NULL,
	"image_url" text,
	"source_url" text NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"published_at" timestamp with time zone NOT NULL,
	"version" bigint NOT NULL,
	CONSTRAINT "offers_date_order" CHECK ("offers"."start_date" <= "offers"."end_date")
);
--> statement-breakpoint
CREATE TABLE "tax_free_rules" (
	"country_code" text PRIMARY KEY NOT NULL,
	"currency" text NOT NULL,
	"vat_rate" double precision NOT NULL,
	"min_spend" double precision NOT NULL,
	"refund_low_pct" double precision NOT NULL,
	"refund_high_pct" double precision NOT NULL,
	"per_receipt" boolean NOT NULL,
	"export_days" integer NOT NULL,
	"export_period" jsonb,
	"clothing_rule" jsonb,
	"eligibility" text,
	"steps" text[] NOT NULL,
	"notes" text[] NOT NULL,
	"source_url" text,
	"version" bigint NOT NULL,
	CONSTRAINT "tax_free_rules_refund_low" CHECK ("tax_free_rules"."refund_low_pct" between 0 and "tax_free_rules"."refund_high_pct"),
	CONSTRAINT "tax_free_rules_refund_high" CHECK ("tax_free_rules"."refund_high_pct" <= "tax_free_rules"."vat_rate"),
	CONSTRAINT "tax_free_rules_min_spend" CHECK ("tax_free_rules"."min_spend" >= 0),
	CONSTRAINT "tax_free_rules_export_days" CHECK ("tax_free_rules"."export_days" > 0)
);
--> statement-breakpoint
CREATE TABLE "tombstones" (
	"collection" text NOT NULL,
	"key" text NOT NULL,
	"version" bigint NOT NULL,
	CONSTRAINT "tombstones_collection_key_pk" PRIMARY KEY("collection","key")
);
--> statement-breakpoint
CREATE TABLE "translations" (
	"en" text PRIMARY KEY NOT NULL,
	"tr" text NOT NULL,
	"de" text NOT NULL,
	"it" text NOT NULL,
	"fr" text NOT NULL,
	"es" text NOT NULL,
	"ar" text NOT NULL,
	"version" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "installs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"platform" "install_platform" NOT NULL,
	"token" text NOT NULL,
	"language" "install_language" NOT NULL,
	"registered_at" timestamp with time zone NOT NULL,
	CONSTRAINT "installs_platform_token_unique" UNIQUE("platform","token")
);
--> statement-breakpoint
CREATE TABLE "pending_deliveries" (
	"push_id" integer NOT NULL,
	"install_id" uuid NOT NULL,
	"brand_id" text NOT NULL,
	CONSTRAINT "pending_deliveries_push_id_install_id_pk" PRIMARY KEY("push_id","install_id")
);
--> statement-breakpoint
CREATE TABLE "pushes" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "pushes_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"brand_id" text NOT NULL,
	"submitted_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"install_id" uuid NOT NULL,
	"brand_id" text NOT NULL,
	CONSTRAINT "subscriptions_install_id_brand_id_pk" PRIMARY KEY("install_id","brand_id")
);
--> statement-breakpoint
ALTER TABLE "centre_brands" ADD CONSTRAINT "centre_brands_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "centre_brands" ADD CONSTRAINT "centre_brands_brand_id_brands_id_fk" FOREIGN KEY ("brand_id") REFERENCES "public"."brands"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "centres" ADD CONSTRAINT "centres_country_code_countries_code_fk" FOREIGN KEY ("country_code") REFERENCES "public"."countries"("code") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_brand_id_brands_id_fk" FOREIGN KEY ("brand_id") REFERENCES "public"."brands"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tax_free_rules" ADD CONSTRAINT "tax_free_rules_country_code_countries_code_fk" FOREIGN KEY ("country_code") REFERENCES "public"."countries"("code") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_deliveries" ADD CONSTRAINT "pending_deliveries_push_id_pushes_id_fk" FOREIGN KEY ("push_id") REFERENCES "public"."pushes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_deliveries" ADD CONSTRAINT "pending_deliveries_subscription_fk" FOREIGN KEY ("install_id","brand_id") REFERENCES "public"."subscriptions"("install_id","brand_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pushes" ADD CONSTRAINT "pushes_brand_id_brands_id_fk" FOREIGN KEY ("brand_id") REFERENCES "public"."brands"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_install_id_installs_id_fk" FOREIGN KEY ("install_id") REFERENCES "public"."installs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_brand_id_brands_id_fk" FOREIGN KEY ("brand_id") REFERENCES "public"."brands"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "centre_brands_brand_id_index" ON "centre_brands" USING btree ("brand_id");--> statement-breakpoint
CREATE INDEX "offers_centre_id_index" ON "offers" USING btree ("centre_id");--> statement-breakpoint
CREATE INDEX "offers_brand_id_index" ON "offers" USING btree ("brand_id");--> statement-breakpoint
CREATE INDEX "offers_version_index" ON "offers" USING btree ("version");--> statement-breakpoint
CREATE INDEX "tombstones_version_index" ON "tombstones" USING btree ("version");--> statement-breakpoint
CREATE INDEX "pending_deliveries_install_id_index" ON "pending_deliveries" USING btree ("install_id");--> statement-breakpoint
CREATE INDEX "pushes_brand_id_index" ON "pushes" USING btree ("brand_id");--> statement-breakpoint
CREATE INDEX "subscriptions_brand_id_index" ON "subscriptions" USING btree ("brand_id");