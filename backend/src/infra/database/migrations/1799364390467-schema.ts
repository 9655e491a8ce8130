import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Schema1799364390467 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      `CREATE TABLE "push_tokens" ("token" text NOT NULL, "platform" text NOT NULL, "user_id" uuid NOT NULL, "session_id" uuid NOT NULL, CONSTRAINT "UQ_f7be67fc9d2c4a56d72ee42d81b" UNIQUE ("session_id"), CONSTRAINT "PK_869b4a9ba2c9e030aafc4b7dc7a" PRIMARY KEY ("token"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_94c371aff70dedeb89dae39f44" ON "push_tokens"  ("user_id")`,
    );
    await queryRunner.query(
      `CREATE TABLE "sessions" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "token_hash" text NOT NULL, "phone" text NOT NULL, "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, CONSTRAINT "UQ_abaa9e068cdd390bc5210f79884" UNIQUE ("token_hash"), CONSTRAINT "PK_3238ef96f18b355b671619111bc" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_c7ffaabd1d19b55da4618231bd" ON "sessions"  ("phone")`,
    );
    await queryRunner.query(
      `CREATE TABLE "sign_in_codes" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "phone" text NOT NULL, "network_hash" text NOT NULL, "code_hash" text NOT NULL, "tries_left" integer NOT NULL, "sent_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, CONSTRAINT "PK_24f300b58e6f0c283b16257d15f" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_d6e751a65db618e96cfdcdc8d0" ON "sign_in_codes"  ("phone")`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_47ff40415aabce091b0490119a" ON "sign_in_codes"  ("network_hash")`,
    );
    await queryRunner.query(
      `CREATE TABLE "users" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "role" text NOT NULL, "phone" text, "name" text NOT NULL, "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, "deletion_requested_at" TIMESTAMP(3) WITH TIME ZONE, CONSTRAINT "UQ_a000cca60bcf04454e727699490" UNIQUE ("phone"), CONSTRAINT "PK_a3ffb1c0c8416b9fc6f907b7433" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(`CREATE INDEX "IDX_ace513fa30d485cfd25c11a9e4" ON "users"  ("role")`);
    await queryRunner.query(
      `CREATE INDEX "IDX_99dffb613a2e253f12163b0891" ON "users"  ("deletion_requested_at") WHERE phone IS NOT NULL`,
    );
    await queryRunner.query(
      `CREATE TABLE "alerts" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "kind" text NOT NULL, "ride_id" uuid NOT NULL, "raised_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, "closed_at" TIMESTAMP(3) WITH TIME ZONE, "agent_id" uuid, CONSTRAINT "PK_60f895662df096bfcdfab7f4b96" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_afbf93f3c6c2d3d1b9f574c751" ON "alerts"  ("ride_id")`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_1b49cb54428bce4e6dee56a648" ON "alerts"  ("raised_at", "id") WHERE closed_at IS NOT NULL`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_6762991e71eda98fde89426b4d" ON "alerts"  ("raised_at", "id") WHERE closed_at IS NULL`,
    );
    await queryRunner.query(
      `CREATE UNIQUE INDEX "IDX_efa7075a2bd3daa7056cfd58b5" ON "alerts"  ("ride_id", "kind") WHERE closed_at IS NULL`,
    );
    await queryRunner.query(
      `CREATE TABLE "addresses" ("id" integer NOT NULL, "kind" text NOT NULL, "label" text NOT NULL, "address_text" text NOT NULL, "keywords" text NOT NULL, "lat" double precision NOT NULL, "lng" double precision NOT NULL, "label_words" tsvector NOT NULL, "all_words" tsvector NOT NULL, CONSTRAINT "PK_745d8f43d3af10ab8247465e450" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_d6a0d226d0f801ff8a7cf111cf" ON "addresses" USING gin ("label_words")`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_27c4da2844d5755a19254358df" ON "addresses" USING gin ("all_words")`,
    );
    await queryRunner.query(
      `CREATE TABLE "address_editions" ("digest" text NOT NULL, CONSTRAINT "PK_d4c35d5d459c1b094536aa6535f" PRIMARY KEY ("digest"))`,
    );
    await queryRunner.query(
      `CREATE TABLE "travel_tallies" ("key" text NOT NULL, "seconds" double precision NOT NULL, "basis" double precision NOT NULL, "month" integer NOT NULL, CONSTRAINT "PK_071d534ebbe162fce06662ac62a" PRIMARY KEY ("key"))`,
    );
    await queryRunner.query(
      `CREATE TABLE "balance_entries" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "serial" SERIAL NOT NULL, "parent_id" uuid NOT NULL, "kind" text NOT NULL, "amount_minor" integer NOT NULL, "balance_minor" integer NOT NULL, "order_id" uuid, "agent_id" uuid, "at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, "confirm_at" TIMESTAMP(3) WITH TIME ZONE, CONSTRAINT "balance_never_negative" CHECK (balance_minor >= 0), CONSTRAINT "PK_048c08cbd9ace901924a3f794ce" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_7830aa2a80807ced9ca7a3c6af" ON "balance_entries"  ("confirm_at") WHERE confirm_at IS NOT NULL`,
    );
    await queryRunner.query(
      `CREATE UNIQUE INDEX "IDX_41ce2a83bb6d0f9594bdf4493d" ON "balance_entries"  ("order_id") WHERE kind = 'purchase'`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_aa075deea9fb5875819a900bc3" ON "balance_entries"  ("parent_id", "serial")`,
    );
    await queryRunner.query(
      `CREATE TABLE "files" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "owner_id" uuid NOT NULL, "content_type" text NOT NULL, "bytes" bytea NOT NULL, CONSTRAINT "PK_6c16b9093a142e0e7613b04a3d9" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_4bc1db1f4f34ec9415acd88afd" ON "files"  ("owner_id")`,
    );
    await queryRunner.query(
      `CREATE TABLE "places" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "owner_id" uuid NOT NULL, "label" text NOT NULL, "address_text" text NOT NULL, "lat" double precision NOT NULL, "lng" double precision NOT NULL, "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, CONSTRAINT "PK_1afab86e226b4c3bc9a74465c12" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_5e271f7be6853c77c9effaa434" ON "places"  ("owner_id")`,
    );
    await queryRunner.query(
      `CREATE TABLE "children" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "parent_id" uuid NOT NULL, "name" text NOT NULL, "birth_date" date NOT NULL, "school_place_id" uuid, "photo_file_id" uuid, "notes" text NOT NULL DEFAULT '', "color_index" integer NOT NULL, "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, CONSTRAINT "UQ_3002f1e3c406db9862ddf9f0834" UNIQUE ("parent_id", "color_index"), CONSTRAINT "color_in_palette" CHECK (color_index BETWEEN 0 AND 5), CONSTRAINT "PK_8c5a7cbebf2c702830ef38d22b0" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_276e3fe59668c6d4c0f6e66bdb" ON "children"  ("school_place_id")`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_ed048e9ce44644fbd9cbecbb9b" ON "children"  ("photo_file_id")`,
    );
    await queryRunner.query(
      `CREATE TABLE "drivers" ("id" uuid NOT NULL, "licence_no" text NOT NULL, "licence_expiry" date NOT NULL, "vehicle" jsonb NOT NULL, "photo_file_id" uuid, "licence_file_id" uuid, "registration_file_id" uuid, "submitted_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, "verification_status" text NOT NULL, "reject_reason" text, "suspended_by" text, "background_check_date" date, "stars_total" integer NOT NULL DEFAULT '0', "rating_count" integer NOT NULL DEFAULT '0', "online" boolean NOT NULL DEFAULT false, "position" jsonb, "lapses_in_a_row" integer NOT NULL DEFAULT '0', CONSTRAINT "PK_92ab3fb69e566d3eb0cae896047" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_702bdb0243543e5c056c48a7ec" ON "drivers"  ("photo_file_id")`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_df48d67456c827707825ac7a5a" ON "drivers"  ("licence_file_id")`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_8ac5f4b136cd725e085a26b513" ON "drivers"  ("registration_file_id")`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_2ce30a0c9085c3125890a9d371" ON "drivers"  ("id") WHERE online`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_ce6ce213a40b4ddb1a00b7d261" ON "drivers"  ("verification_status", "licence_expiry")`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_1a5070fe4a94dcd07391924f27" ON "drivers"  ("verification_status", "submitted_at", "id")`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_6d12fefd33fd339b3f44cefe7a" ON "drivers"  ("submitted_at", "id")`,
    );
    await queryRunner.query(
      `CREATE TABLE "payments" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "serial" SERIAL NOT NULL, "parent_id" uuid NOT NULL, "package_id" uuid, "ride_id" uuid, "description" text NOT NULL, "amount_minor" integer NOT NULL, "refunded_minor" integer NOT NULL DEFAULT '0', "currency" text NOT NULL, "status" text NOT NULL DEFAULT 'created', "decline_reason" text, "provider_ref" text, "receipt_no" text, "discarded" boolean NOT NULL DEFAULT false, "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, "expires_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, "paid_at" TIMESTAMP(3) WITH TIME ZONE, CONSTRAINT "UQ_f4b4af0e4dc1ec56503cd1288c3" UNIQUE ("provider_ref"), CONSTRAINT "UQ_3b98272cba74c32fe41248e7e3d" UNIQUE ("receipt_no"), CONSTRAINT "refunds_within_amount" CHECK (refunded_minor BETWEEN 0 AND amount_minor), CONSTRAINT "PK_197ab7af18c93fbb0c9b28b4a59" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_2d5b0d1d593ced169c1ac99d63" ON "payments"  ("package_id")`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_078509812747da9571a3463125" ON "payments"  ("created_at", "id") WHERE paid_at IS NOT NULL`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_049cbf9d514c471f2f1d1f5b39" ON "payments"  ("parent_id", "created_at", "id")`,
    );
    await queryRunner.query(
      `CREATE TABLE "rides" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "parent_id" uuid NOT NULL, "child_id" uuid, "driver_id" uuid, "package_id" uuid, "order_id" uuid, "type" text NOT NULL, "status" text NOT NULL, "stops" jsonb NOT NULL, "km" double precision NOT NULL, "fare_minor" integer NOT NULL, "driver_share_percent" integer NOT NULL DEFAULT '0', "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, "scheduled_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, "planned_end_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, "arrive_by" text, "moved_from" TIMESTAMP(3) WITH TIME ZONE, "usual_arrive_by" text, "is_make_up" boolean NOT NULL DEFAULT false, "search_from" TIMESTAMP(3) WITH TIME ZONE NOT NULL, "search_until" TIMESTAMP(3) WITH TIME ZONE NOT NULL, "is_urgent" boolean NOT NULL DEFAULT false, "promised_at" TIMESTAMP(3) WITH TIME ZONE, "start_by" TIMESTAMP(3) WITH TIME ZONE, "hand_back_at" TIMESTAMP(3) WITH TIME ZONE, "is_reported_late" boolean NOT NULL DEFAULT false, "running_late_at" TIMESTAMP(3) WITH TIME ZONE, "position" jsonb, "eta_at" TIMESTAMP(3) WITH TIME ZONE, "signal_lost" boolean NOT NULL DEFAULT false, "ended_at" TIMESTAMP(3) WITH TIME ZONE, "cancelled_by" text, "cancel_reason" text, "cancel_fee_minor" integer NOT NULL DEFAULT '0', CONSTRAINT "one_ride_at_a_time_for_a_driver" EXCLUDE USING gist (driver_id WITH =, tstzrange(scheduled_at, planned_end_at) WITH &&) WHERE (ended_at IS NULL AND driver_id IS NOT NULL) DEFERRABLE INITIALLY DEFERRED, CONSTRAINT "one_ride_at_a_time_for_a_child" EXCLUDE USING gist (child_id WITH =, tstzrange(scheduled_at, planned_end_at) WITH &&) WHERE (ended_at IS NULL AND child_id IS NOT NULL) DEFERRABLE INITIALLY DEFERRED, CONSTRAINT "PK_ca6f62fc1e999b139c7f28f07fd" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_60b60bd2700981fff78d05dd03" ON "rides"  ("package_id")`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_0e068569b41919fafb45ac42e6" ON "rides"  ("status", "search_from") WHERE ended_at IS NULL`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_a067507f6a4e6235e159e8a4ae" ON "rides"  ("driver_id", "scheduled_at", "id") WHERE ended_at IS NULL AND driver_id IS NOT NULL`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_f4aa0dea4dafdf68d1ce55d24f" ON "rides"  ("parent_id", "scheduled_at", "id") WHERE ended_at IS NULL`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_bdacc63441568f260bbe29c2f4" ON "rides"  ("child_id", "scheduled_at", "id")`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_5d89feffb667c301f2ae8a1439" ON "rides"  ("driver_id", "scheduled_at", "id")`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_fed14ad4b7f1c534b70324d38f" ON "rides"  ("parent_id", "scheduled_at", "id")`,
    );
    await queryRunner.query(
      `CREATE TABLE "chat_messages" ("id" uuid NOT NULL, "ride_id" uuid, "owner_id" uuid NOT NULL, "author_id" uuid NOT NULL, "author_role" text NOT NULL, "recipient_id" uuid, "text" text NOT NULL, "sent_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, "notice_due_at" TIMESTAMP(3) WITH TIME ZONE, CONSTRAINT "PK_40c55ee0e571e268b0d3cd37d10" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_c43369715d0fbd55b30cbf5d0d" ON "chat_messages"  ("ride_id")`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_3a6820eb6d64a47eacbcbe8cb4" ON "chat_messages"  ("notice_due_at") WHERE notice_due_at IS NOT NULL`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_bf292226762451bab795dcd3bd" ON "chat_messages"  ("owner_id", "ride_id", "sent_at", "id")`,
    );
    await queryRunner.query(
      `CREATE TABLE "tickets" ("id" uuid NOT NULL, "status" text NOT NULL, "since" TIMESTAMP(3) WITH TIME ZONE NOT NULL, "last_text" text NOT NULL, CONSTRAINT "PK_343bc942ae261cf7a1377f48fd0" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_a20ede2b5c1446eb7c80c278c2" ON "tickets"  ("status", "since", "id")`,
    );
    await queryRunner.query(
      `CREATE TABLE "offers" ("id" BIGSERIAL NOT NULL, "ride_id" uuid NOT NULL, "driver_id" uuid NOT NULL, "state" text NOT NULL, "offered_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, "expires_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, "pickup_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, "km_to_pickup" double precision NOT NULL, "seconds_to_pickup" integer NOT NULL, "is_previous_driver" boolean NOT NULL, CONSTRAINT "PK_4c88e956195bba85977da21b8f4" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_ca762636e4c05a1ce2a6035e58" ON "offers"  ("driver_id", "state")`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_d5f857c0996ef98cc6e1b98d34" ON "offers"  ("ride_id", "driver_id")`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_0bf1c1ac62521b3c6d448e3355" ON "offers"  ("driver_id") WHERE state = 'open'`,
    );
    await queryRunner.query(
      `CREATE UNIQUE INDEX "one_open_offer_for_a_ride" ON "offers"  ("ride_id") WHERE state = 'open'`,
    );
    await queryRunner.query(
      `CREATE TABLE "muted_kinds" ("user_id" uuid NOT NULL, "kind" text NOT NULL, CONSTRAINT "PK_1ab9a7d520efb8e3c38a58254aa" PRIMARY KEY ("user_id", "kind"))`,
    );
    await queryRunner.query(
      `CREATE TABLE "notifications" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "user_id" uuid NOT NULL, "kind" text NOT NULL, "ride_id" uuid, "package_id" uuid, "title" text NOT NULL, "body" text NOT NULL, "sent_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, "read" boolean NOT NULL, "push_due_at" TIMESTAMP(3) WITH TIME ZONE, "push_tries" integer NOT NULL, CONSTRAINT "PK_6a72c3c0f683f6462415e653c3a" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_47d4dc999f6c62a7918c8bd206" ON "notifications"  ("push_due_at") WHERE push_due_at IS NOT NULL`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_b8c67e3d00b29d81d24a76f126" ON "notifications"  ("user_id") WHERE NOT read`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_9598f06808f0f60f995bdc3302" ON "notifications"  ("user_id", "sent_at", "id")`,
    );
    await queryRunner.query(
      `CREATE TABLE "days_off" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "parent_id" uuid NOT NULL, "child_ids" uuid array NOT NULL, "from_date" date NOT NULL, "to_date" date NOT NULL, CONSTRAINT "days_off_in_order" CHECK (from_date <= to_date), CONSTRAINT "PK_84e8ee130cd92f7ed08c7aac8b6" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_62595c862f6b35f1dad1da65d6" ON "days_off"  ("parent_id", "to_date")`,
    );
    await queryRunner.query(
      `CREATE TABLE "package_series" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "parent_id" uuid NOT NULL, "child_id" uuid, "home_place_id" uuid, "school_place_id" uuid, "period" text NOT NULL, "weekdays" integer array NOT NULL, "timetable" jsonb NOT NULL, "km" double precision NOT NULL, "first_start_date" date NOT NULL, "last_start_date" date NOT NULL, "next_start_date" date NOT NULL, "renews" boolean NOT NULL DEFAULT true, "renew_at" TIMESTAMP(3) WITH TIME ZONE, "stalled_by" text, CONSTRAINT "PK_445abb57d22c007024b366e959a" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_2dad1a742faf4d89a30485da54" ON "package_series"  ("parent_id")`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_89a8e5918012578ab80305df48" ON "package_series"  ("child_id")`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_c5c0d989c3f6c9eebd69eb6bc0" ON "package_series"  ("home_place_id")`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_00635c3d491c72ddef5936cb00" ON "package_series"  ("school_place_id")`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_1f686c92d77a2d2ea2af3d951f" ON "package_series"  ("renew_at") WHERE renew_at IS NOT NULL`,
    );
    await queryRunner.query(
      `CREATE TABLE "packages" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "parent_id" uuid NOT NULL, "series_id" uuid NOT NULL, "order_id" uuid NOT NULL, "status" text NOT NULL, "start_date" date NOT NULL, "end_date" date NOT NULL, "rides_total" integer NOT NULL, "fare_minor" integer NOT NULL, "skipped_legs" jsonb NOT NULL, "day_off_ride_ids" uuid array NOT NULL, "unsettled_rides" integer NOT NULL DEFAULT '0', "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, CONSTRAINT "UQ_7bbb2e1e292bd4d1f2beb231f4e" UNIQUE ("order_id"), CONSTRAINT "one_package_a_period" UNIQUE ("series_id", "start_date"), CONSTRAINT "PK_020801f620e21f943ead9311c98" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_ccd6503c5750e8e180b1bfad5f" ON "packages"  ("unsettled_rides") WHERE unsettled_rides > 0`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_bc14a0b3ff213b2c10699ae82a" ON "packages"  ("status", "end_date") WHERE status IN ('pendingPayment', 'active')`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_7c21055f354aec231570dd6021" ON "packages"  ("parent_id") WHERE status IN ('pendingPayment', 'active')`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_34e53e6dac3d844eaaa419295e" ON "packages"  ("parent_id", "created_at", "id")`,
    );
    await queryRunner.query(
      `CREATE TABLE "renewal_charges" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "order_id" uuid NOT NULL, "previous_provider_ref" text NOT NULL, CONSTRAINT "UQ_4a3797fc7df060a181cee87ae2d" UNIQUE ("order_id"), CONSTRAINT "PK_ca946a61efbca357b289ef06350" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE TABLE "refunds" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "payment_id" uuid NOT NULL, "provider_ref" text NOT NULL, "amount_minor" integer NOT NULL, "reason" text NOT NULL, "agent_id" uuid, "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, "sent_at" TIMESTAMP(3) WITH TIME ZONE, CONSTRAINT "refund_is_positive" CHECK (amount_minor > 0), CONSTRAINT "PK_5106efb01eeda7e49a78b869738" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_7f48aa5d56c42aeb495db01668" ON "refunds"  ("payment_id")`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_8ee36327e675c046ba33467784" ON "refunds"  ("created_at") WHERE sent_at IS NULL`,
    );
    await queryRunner.query(
      `CREATE TABLE "ratings" ("ride_id" uuid NOT NULL, "parent_id" uuid NOT NULL, "driver_id" uuid NOT NULL, "stars" integer NOT NULL, "comment" text, CONSTRAINT "stars_in_range" CHECK (stars BETWEEN 1 AND 5), CONSTRAINT "PK_c8816ffe28b4b32442e7beffe82" PRIMARY KEY ("ride_id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_1c1ed1281a1bb3cfcc8b69dd10" ON "ratings"  ("driver_id")`,
    );
    await queryRunner.query(
      `CREATE TABLE "ride_events" ("id" BIGSERIAL NOT NULL, "ride_id" uuid NOT NULL, "status" text NOT NULL, "actor_role" text NOT NULL, "actor_id" uuid, "at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, "note" text, CONSTRAINT "PK_a408fbed7f187bf7e160bf19155" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_578f8f74d64f852f842bdb4d45" ON "ride_events"  ("ride_id")`,
    );
    await queryRunner.query(
      `CREATE TABLE "share_links" ("id" uuid NOT NULL, "ride_id" uuid NOT NULL, "token_hash" text NOT NULL, "created_by" uuid NOT NULL, "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, "revoked" boolean NOT NULL DEFAULT false, CONSTRAINT "UQ_9e5c29ce5b3cab482e85d7f8138" UNIQUE ("token_hash"), CONSTRAINT "PK_70320b79ecd8acab96419fcdd6d" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_dc3f8241aaac57b789c7c54e61" ON "share_links"  ("ride_id")`,
    );
    await queryRunner.query(
      `CREATE TABLE "sos_events" ("id" uuid NOT NULL, "ride_id" uuid, "raised_by" uuid NOT NULL, "phone_position" jsonb, "car_position" jsonb, "at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, "received_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, "escalated_at" TIMESTAMP(3) WITH TIME ZONE, "status" text NOT NULL DEFAULT 'open', "agent_id" uuid, CONSTRAINT "PK_a056474ff3a26241eaeff3575c2" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_d822a2d277cd62a9600794302c" ON "sos_events"  ("ride_id")`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_cddd0523732758e4b0991e7c68" ON "sos_events"  ("raised_by")`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_5c8bda74388ac8c45b38d4a395" ON "sos_events"  ("received_at") WHERE phone_position IS NOT NULL OR car_position IS NOT NULL`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_11bd944a85947d0dbd10b45469" ON "sos_events"  ("status", "received_at", "id")`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_65dccd1113a448a263e5ab4c65" ON "sos_events"  ("received_at", "id")`,
    );
    await queryRunner.query(
      `CREATE TABLE "sos_texts" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "sos_id" uuid NOT NULL, "agent_id" uuid NOT NULL, CONSTRAINT "PK_3feae3189fcad2a0176b114acd4" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE TABLE "agent_actions" ("id" BIGSERIAL NOT NULL, "agent_id" uuid NOT NULL, "kind" text NOT NULL, "subject_id" uuid NOT NULL, "about_user_id" uuid, "note" text, "at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, CONSTRAINT "PK_0cff9bcbdc6e9555059903a3f10" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_127a57983adf2dc896b9d61610" ON "agent_actions"  ("subject_id")`,
    );
    await queryRunner.query(
      `CREATE INDEX "IDX_e67ae25e5dd25c20622298c329" ON "agent_actions"  ("about_user_id")`,
    );
    await queryRunner.query(
      `CREATE TABLE "pings" ("ride_id" uuid NOT NULL, "driver_id" uuid NOT NULL, "at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, "lat" double precision NOT NULL, "lng" double precision NOT NULL, "heading" double precision, "speed_kph" double precision, "accuracy_m" double precision, CONSTRAINT "PK_382dbb3bde5fc52716605226216" PRIMARY KEY ("ride_id", "driver_id", "at"))`,
    );
    await queryRunner.query(`CREATE INDEX "IDX_adb223d690bc9b78b28fed3370" ON "pings"  ("at")`);
    await queryRunner.query(
      `CREATE TABLE "tracks" ("id" uuid NOT NULL, "route_id" uuid, "progress" json, "heard_at" TIMESTAMP(3) WITH TIME ZONE, "sent_notices" text array NOT NULL DEFAULT '{}', CONSTRAINT "PK_242a37ffc7870380f0e611986e8" PRIMARY KEY ("id"))`,
    );
    await queryRunner.query(
      `CREATE TABLE "track_routes" ("ride_id" uuid NOT NULL, "route" json NOT NULL, CONSTRAINT "PK_86f468f0ae76f95f17f3f63544d" PRIMARY KEY ("ride_id"))`,
    );
    await queryRunner.query(
      `ALTER TABLE "push_tokens" ADD CONSTRAINT "FK_f7be67fc9d2c4a56d72ee42d81b" FOREIGN KEY ("session_id") REFERENCES "sessions"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "alerts" ADD CONSTRAINT "FK_01b90671fa03b181c349bc83e03" FOREIGN KEY ("agent_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "balance_entries" ADD CONSTRAINT "FK_a38a9d0b636ac4a182f400319e0" FOREIGN KEY ("agent_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "balance_entries" ADD CONSTRAINT "FK_d85a735d7602d35d0183fb8c85a" FOREIGN KEY ("parent_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "files" ADD CONSTRAINT "FK_4bc1db1f4f34ec9415acd88afdb" FOREIGN KEY ("owner_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "places" ADD CONSTRAINT "FK_5e271f7be6853c77c9effaa4349" FOREIGN KEY ("owner_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "children" ADD CONSTRAINT "FK_e7f4185179e59c184d4ad363040" FOREIGN KEY ("parent_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "children" ADD CONSTRAINT "FK_276e3fe59668c6d4c0f6e66bdbe" FOREIGN KEY ("school_place_id") REFERENCES "places"("id") ON DELETE SET NULL ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "children" ADD CONSTRAINT "FK_ed048e9ce44644fbd9cbecbb9b0" FOREIGN KEY ("photo_file_id") REFERENCES "files"("id") ON DELETE SET NULL ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "drivers" ADD CONSTRAINT "FK_92ab3fb69e566d3eb0cae896047" FOREIGN KEY ("id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "drivers" ADD CONSTRAINT "FK_702bdb0243543e5c056c48a7ec3" FOREIGN KEY ("photo_file_id") REFERENCES "files"("id") ON DELETE SET NULL ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "drivers" ADD CONSTRAINT "FK_df48d67456c827707825ac7a5a4" FOREIGN KEY ("licence_file_id") REFERENCES "files"("id") ON DELETE SET NULL ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "drivers" ADD CONSTRAINT "FK_8ac5f4b136cd725e085a26b5139" FOREIGN KEY ("registration_file_id") REFERENCES "files"("id") ON DELETE SET NULL ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "payments" ADD CONSTRAINT "FK_adc5c26c01e062c1553d7e1e5cc" FOREIGN KEY ("parent_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "rides" ADD CONSTRAINT "FK_2b9d987097612ca46605a10a6bf" FOREIGN KEY ("child_id") REFERENCES "children"("id") ON DELETE SET NULL ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "rides" ADD CONSTRAINT "FK_fb13184768dea9734b022874c6f" FOREIGN KEY ("driver_id") REFERENCES "drivers"("id") ON DELETE SET NULL ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "rides" ADD CONSTRAINT "FK_97f16b0d9acceb7edbed90f2f3e" FOREIGN KEY ("parent_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "rides" ADD CONSTRAINT "FK_8622df6c13afdfced87a05b4b92" FOREIGN KEY ("order_id") REFERENCES "payments"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "chat_messages" ADD CONSTRAINT "FK_c43369715d0fbd55b30cbf5d0de" FOREIGN KEY ("ride_id") REFERENCES "rides"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "chat_messages" ADD CONSTRAINT "FK_52350a8455a0a9b7df4bf85241e" FOREIGN KEY ("owner_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "chat_messages" ADD CONSTRAINT "FK_85a3fc9253b9b06d74fec69241d" FOREIGN KEY ("author_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "chat_messages" ADD CONSTRAINT "FK_23e609627f9d3e48e61f35924aa" FOREIGN KEY ("recipient_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "tickets" ADD CONSTRAINT "FK_343bc942ae261cf7a1377f48fd0" FOREIGN KEY ("id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "offers" ADD CONSTRAINT "FK_ff4f60a1303f90df2c9c4079dc6" FOREIGN KEY ("ride_id") REFERENCES "rides"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "offers" ADD CONSTRAINT "FK_4c08f13e6bb2dab46663a42ff8c" FOREIGN KEY ("driver_id") REFERENCES "drivers"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "muted_kinds" ADD CONSTRAINT "FK_c92b0fe9add27c3dca9babecb1b" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "notifications" ADD CONSTRAINT "FK_9a8a82462cab47c73d25f49261f" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "days_off" ADD CONSTRAINT "FK_5d9f37c18dfe20492ac8111b8c7" FOREIGN KEY ("parent_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "package_series" ADD CONSTRAINT "FK_2dad1a742faf4d89a30485da54f" FOREIGN KEY ("parent_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "package_series" ADD CONSTRAINT "FK_89a8e5918012578ab80305df484" FOREIGN KEY ("child_id") REFERENCES "children"("id") ON DELETE SET NULL ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "package_series" ADD CONSTRAINT "FK_c5c0d989c3f6c9eebd69eb6bc0c" FOREIGN KEY ("home_place_id") REFERENCES "places"("id") ON DELETE SET NULL ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "package_series" ADD CONSTRAINT "FK_00635c3d491c72ddef5936cb007" FOREIGN KEY ("school_place_id") REFERENCES "places"("id") ON DELETE SET NULL ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "packages" ADD CONSTRAINT "FK_8d552254ef031dac6c3de163b02" FOREIGN KEY ("series_id") REFERENCES "package_series"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "packages" ADD CONSTRAINT "FK_7bbb2e1e292bd4d1f2beb231f4e" FOREIGN KEY ("order_id") REFERENCES "payments"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "packages" ADD CONSTRAINT "FK_d3b144ccb7094d6e4738b1bad0d" FOREIGN KEY ("parent_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "renewal_charges" ADD CONSTRAINT "FK_4a3797fc7df060a181cee87ae2d" FOREIGN KEY ("order_id") REFERENCES "payments"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "refunds" ADD CONSTRAINT "FK_7f48aa5d56c42aeb495db016683" FOREIGN KEY ("payment_id") REFERENCES "payments"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "refunds" ADD CONSTRAINT "FK_052f389d3efbc4cf3e28e9ad063" FOREIGN KEY ("agent_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "ratings" ADD CONSTRAINT "FK_c8816ffe28b4b32442e7beffe82" FOREIGN KEY ("ride_id") REFERENCES "rides"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "ratings" ADD CONSTRAINT "FK_1c1ed1281a1bb3cfcc8b69dd107" FOREIGN KEY ("driver_id") REFERENCES "drivers"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "ride_events" ADD CONSTRAINT "FK_578f8f74d64f852f842bdb4d453" FOREIGN KEY ("ride_id") REFERENCES "rides"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "share_links" ADD CONSTRAINT "FK_dc3f8241aaac57b789c7c54e61f" FOREIGN KEY ("ride_id") REFERENCES "rides"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "sos_events" ADD CONSTRAINT "FK_cddd0523732758e4b0991e7c680" FOREIGN KEY ("raised_by") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "sos_events" ADD CONSTRAINT "FK_d822a2d277cd62a9600794302c8" FOREIGN KEY ("ride_id") REFERENCES "rides"("id") ON DELETE SET NULL ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "sos_events" ADD CONSTRAINT "FK_46c2f9edc40924b57b25291f4c1" FOREIGN KEY ("agent_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "sos_texts" ADD CONSTRAINT "FK_14a63a1e64955f94eefdbb368b6" FOREIGN KEY ("sos_id") REFERENCES "sos_events"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "sos_texts" ADD CONSTRAINT "FK_b97be2cd88500aeb80b017421ea" FOREIGN KEY ("agent_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "agent_actions" ADD CONSTRAINT "FK_f0aa956b353aff59dee9051a160" FOREIGN KEY ("agent_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "agent_actions" ADD CONSTRAINT "FK_e67ae25e5dd25c20622298c3299" FOREIGN KEY ("about_user_id") REFERENCES "users"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "tracks" ADD CONSTRAINT "FK_242a37ffc7870380f0e611986e8" FOREIGN KEY ("id") REFERENCES "rides"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
    await queryRunner.query(
      `ALTER TABLE "track_routes" ADD CONSTRAINT "FK_86f468f0ae76f95f17f3f63544d" FOREIGN KEY ("ride_id") REFERENCES "tracks"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
    );
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      `ALTER TABLE "track_routes" DROP CONSTRAINT "FK_86f468f0ae76f95f17f3f63544d"`,
    );
    await queryRunner.query(
      `ALTER TABLE "tracks" DROP CONSTRAINT "FK_242a37ffc7870380f0e611986e8"`,
    );
    await queryRunner.query(
      `ALTER TABLE "agent_actions" DROP CONSTRAINT "FK_e67ae25e5dd25c20622298c3299"`,
    );
    await queryRunner.query(
      `ALTER TABLE "agent_actions" DROP CONSTRAINT "FK_f0aa956b353aff59dee9051a160"`,
    );
    await queryRunner.query(
      `ALTER TABLE "sos_texts" DROP CONSTRAINT "FK_b97be2cd88500aeb80b017421ea"`,
    );
    await queryRunner.query(
      `ALTER TABLE "sos_texts" DROP CONSTRAINT "FK_14a63a1e64955f94eefdbb368b6"`,
    );
    await queryRunner.query(
      `ALTER TABLE "sos_events" DROP CONSTRAINT "FK_46c2f9edc40924b57b25291f4c1"`,
    );
    await queryRunner.query(
      `ALTER TABLE "sos_events" DROP CONSTRAINT "FK_d822a2d277cd62a9600794302c8"`,
    );
    await queryRunner.query(
      `ALTER TABLE "sos_events" DROP CONSTRAINT "FK_cddd0523732758e4b0991e7c680"`,
    );
    await queryRunner.query(
      `ALTER TABLE "share_links" DROP CONSTRAINT "FK_dc3f8241aaac57b789c7c54e61f"`,
    );
    await queryRunner.query(
      `ALTER TABLE "ride_events" DROP CONSTRAINT "FK_578f8f74d64f852f842bdb4d453"`,
    );
    await queryRunner.query(
      `ALTER TABLE "ratings" DROP CONSTRAINT "FK_1c1ed1281a1bb3cfcc8b69dd107"`,
    );
    await queryRunner.query(
      `ALTER TABLE "ratings" DROP CONSTRAINT "FK_c8816ffe28b4b32442e7beffe82"`,
    );
    await queryRunner.query(
      `ALTER TABLE "refunds" DROP CONSTRAINT "FK_052f389d3efbc4cf3e28e9ad063"`,
    );
    await queryRunner.query(
      `ALTER TABLE "refunds" DROP CONSTRAINT "FK_7f48aa5d56c42aeb495db016683"`,
    );
    await queryRunner.query(
      `ALTER TABLE "renewal_charges" DROP CONSTRAINT "FK_4a3797fc7df060a181cee87ae2d"`,
    );
    await queryRunner.query(
      `ALTER TABLE "packages" DROP CONSTRAINT "FK_d3b144ccb7094d6e4738b1bad0d"`,
    );
    await queryRunner.query(
      `ALTER TABLE "packages" DROP CONSTRAINT "FK_7bbb2e1e292bd4d1f2beb231f4e"`,
    );
    await queryRunner.query(
      `ALTER TABLE "packages" DROP CONSTRAINT "FK_8d552254ef031dac6c3de163b02"`,
    );
    await queryRunner.query(
      `ALTER TABLE "package_series" DROP CONSTRAINT "FK_00635c3d491c72ddef5936cb007"`,
    );
    await queryRunner.query(
      `ALTER TABLE "package_series" DROP CONSTRAINT "FK_c5c0d989c3f6c9eebd69eb6bc0c"`,
    );
    await queryRunner.query(
      `ALTER TABLE "package_series" DROP CONSTRAINT "FK_89a8e5918012578ab80305df484"`,
    );
    await queryRunner.query(
      `ALTER TABLE "package_series" DROP CONSTRAINT "FK_2dad1a742faf4d89a30485da54f"`,
    );
    await queryRunner.query(
      `ALTER TABLE "days_off" DROP CONSTRAINT "FK_5d9f37c18dfe20492ac8111b8c7"`,
    );
    await queryRunner.query(
      `ALTER TABLE "notifications" DROP CONSTRAINT "FK_9a8a82462cab47c73d25f49261f"`,
    );
    await queryRunner.query(
      `ALTER TABLE "muted_kinds" DROP CONSTRAINT "FK_c92b0fe9add27c3dca9babecb1b"`,
    );
    await queryRunner.query(
      `ALTER TABLE "offers" DROP CONSTRAINT "FK_4c08f13e6bb2dab46663a42ff8c"`,
    );
    await queryRunner.query(
      `ALTER TABLE "offers" DROP CONSTRAINT "FK_ff4f60a1303f90df2c9c4079dc6"`,
    );
    await queryRunner.query(
      `ALTER TABLE "tickets" DROP CONSTRAINT "FK_343bc942ae261cf7a1377f48fd0"`,
    );
    await queryRunner.query(
      `ALTER TABLE "chat_messages" DROP CONSTRAINT "FK_23e609627f9d3e48e61f35924aa"`,
    );
    await queryRunner.query(
      `ALTER TABLE "chat_messages" DROP CONSTRAINT "FK_85a3fc9253b9b06d74fec69241d"`,
    );
    await queryRunner.query(
      `ALTER TABLE "chat_messages" DROP CONSTRAINT "FK_52350a8455a0a9b7df4bf85241e"`,
    );
    await queryRunner.query(
      `ALTER TABLE "chat_messages" DROP CONSTRAINT "FK_c43369715d0fbd55b30cbf5d0de"`,
    );
    await queryRunner.query(`ALTER TABLE "rides" DROP CONSTRAINT "FK_8622df6c13afdfced87a05b4b92"`);
    await queryRunner.query(`ALTER TABLE "rides" DROP CONSTRAINT "FK_97f16b0d9acceb7edbed90f2f3e"`);
    await queryRunner.query(`ALTER TABLE "rides" DROP CONSTRAINT "FK_fb13184768dea9734b022874c6f"`);
    await queryRunner.query(`ALTER TABLE "rides" DROP CONSTRAINT "FK_2b9d987097612ca46605a10a6bf"`);
    await queryRunner.query(
      `ALTER TABLE "payments" DROP CONSTRAINT "FK_adc5c26c01e062c1553d7e1e5cc"`,
    );
    await queryRunner.query(
      `ALTER TABLE "drivers" DROP CONSTRAINT "FK_8ac5f4b136cd725e085a26b5139"`,
    );
    await queryRunner.query(
      `ALTER TABLE "drivers" DROP CONSTRAINT "FK_df48d67456c827707825ac7a5a4"`,
    );
    await queryRunner.query(
      `ALTER TABLE "drivers" DROP CONSTRAINT "FK_702bdb0243543e5c056c48a7ec3"`,
    );
    await queryRunner.query(
      `ALTER TABLE "drivers" DROP CONSTRAINT "FK_92ab3fb69e566d3eb0cae896047"`,
    );
    await queryRunner.query(
      `ALTER TABLE "children" DROP CONSTRAINT "FK_ed048e9ce44644fbd9cbecbb9b0"`,
    );
    await queryRunner.query(
      `ALTER TABLE "children" DROP CONSTRAINT "FK_276e3fe59668c6d4c0f6e66bdbe"`,
    );
    await queryRunner.query(
      `ALTER TABLE "children" DROP CONSTRAINT "FK_e7f4185179e59c184d4ad363040"`,
    );
    await queryRunner.query(
      `ALTER TABLE "places" DROP CONSTRAINT "FK_5e271f7be6853c77c9effaa4349"`,
    );
    await queryRunner.query(`ALTER TABLE "files" DROP CONSTRAINT "FK_4bc1db1f4f34ec9415acd88afdb"`);
    await queryRunner.query(
      `ALTER TABLE "balance_entries" DROP CONSTRAINT "FK_d85a735d7602d35d0183fb8c85a"`,
    );
    await queryRunner.query(
      `ALTER TABLE "balance_entries" DROP CONSTRAINT "FK_a38a9d0b636ac4a182f400319e0"`,
    );
    await queryRunner.query(
      `ALTER TABLE "alerts" DROP CONSTRAINT "FK_01b90671fa03b181c349bc83e03"`,
    );
    await queryRunner.query(
      `ALTER TABLE "push_tokens" DROP CONSTRAINT "FK_f7be67fc9d2c4a56d72ee42d81b"`,
    );
    await queryRunner.query(`DROP TABLE "track_routes"`);
    await queryRunner.query(`DROP TABLE "tracks"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_adb223d690bc9b78b28fed3370"`);
    await queryRunner.query(`DROP TABLE "pings"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_e67ae25e5dd25c20622298c329"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_127a57983adf2dc896b9d61610"`);
    await queryRunner.query(`DROP TABLE "agent_actions"`);
    await queryRunner.query(`DROP TABLE "sos_texts"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_65dccd1113a448a263e5ab4c65"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_11bd944a85947d0dbd10b45469"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_5c8bda74388ac8c45b38d4a395"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_cddd0523732758e4b0991e7c68"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_d822a2d277cd62a9600794302c"`);
    await queryRunner.query(`DROP TABLE "sos_events"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_dc3f8241aaac57b789c7c54e61"`);
    await queryRunner.query(`DROP TABLE "share_links"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_578f8f74d64f852f842bdb4d45"`);
    await queryRunner.query(`DROP TABLE "ride_events"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_1c1ed1281a1bb3cfcc8b69dd10"`);
    await queryRunner.query(`DROP TABLE "ratings"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_8ee36327e675c046ba33467784"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_7f48aa5d56c42aeb495db01668"`);
    await queryRunner.query(`DROP TABLE "refunds"`);
    await queryRunner.query(`DROP TABLE "renewal_charges"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_34e53e6dac3d844eaaa419295e"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_7c21055f354aec231570dd6021"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_bc14a0b3ff213b2c10699ae82a"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_ccd6503c5750e8e180b1bfad5f"`);
    await queryRunner.query(`DROP TABLE "packages"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_1f686c92d77a2d2ea2af3d951f"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_00635c3d491c72ddef5936cb00"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_c5c0d989c3f6c9eebd69eb6bc0"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_89a8e5918012578ab80305df48"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_2dad1a742faf4d89a30485da54"`);
    await queryRunner.query(`DROP TABLE "package_series"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_62595c862f6b35f1dad1da65d6"`);
    await queryRunner.query(`DROP TABLE "days_off"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_9598f06808f0f60f995bdc3302"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_b8c67e3d00b29d81d24a76f126"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_47d4dc999f6c62a7918c8bd206"`);
    await queryRunner.query(`DROP TABLE "notifications"`);
    await queryRunner.query(`DROP TABLE "muted_kinds"`);
    await queryRunner.query(`DROP INDEX "public"."one_open_offer_for_a_ride"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_0bf1c1ac62521b3c6d448e3355"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_d5f857c0996ef98cc6e1b98d34"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_ca762636e4c05a1ce2a6035e58"`);
    await queryRunner.query(`DROP TABLE "offers"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_a20ede2b5c1446eb7c80c278c2"`);
    await queryRunner.query(`DROP TABLE "tickets"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_bf292226762451bab795dcd3bd"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_3a6820eb6d64a47eacbcbe8cb4"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_c43369715d0fbd55b30cbf5d0d"`);
    await queryRunner.query(`DROP TABLE "chat_messages"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_fed14ad4b7f1c534b70324d38f"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_5d89feffb667c301f2ae8a1439"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_bdacc63441568f260bbe29c2f4"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_f4aa0dea4dafdf68d1ce55d24f"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_a067507f6a4e6235e159e8a4ae"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_0e068569b41919fafb45ac42e6"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_60b60bd2700981fff78d05dd03"`);
    await queryRunner.query(`DROP TABLE "rides"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_049cbf9d514c471f2f1d1f5b39"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_078509812747da9571a3463125"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_2d5b0d1d593ced169c1ac99d63"`);
    await queryRunner.query(`DROP TABLE "payments"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_6d12fefd33fd339b3f44cefe7a"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_1a5070fe4a94dcd07391924f27"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_ce6ce213a40b4ddb1a00b7d261"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_2ce30a0c9085c3125890a9d371"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_8ac5f4b136cd725e085a26b513"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_df48d67456c827707825ac7a5a"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_702bdb0243543e5c056c48a7ec"`);
    await queryRunner.query(`DROP TABLE "drivers"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_ed048e9ce44644fbd9cbecbb9b"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_276e3fe59668c6d4c0f6e66bdb"`);
    await queryRunner.query(`DROP TABLE "children"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_5e271f7be6853c77c9effaa434"`);
    await queryRunner.query(`DROP TABLE "places"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_4bc1db1f4f34ec9415acd88afd"`);
    await queryRunner.query(`DROP TABLE "files"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_aa075deea9fb5875819a900bc3"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_41ce2a83bb6d0f9594bdf4493d"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_7830aa2a80807ced9ca7a3c6af"`);
    await queryRunner.query(`DROP TABLE "balance_entries"`);
    await queryRunner.query(`DROP TABLE "travel_tallies"`);
    await queryRunner.query(`DROP TABLE "address_editions"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_27c4da2844d5755a19254358df"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_d6a0d226d0f801ff8a7cf111cf"`);
    await queryRunner.query(`DROP TABLE "addresses"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_efa7075a2bd3daa7056cfd58b5"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_6762991e71eda98fde89426b4d"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_1b49cb54428bce4e6dee56a648"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_afbf93f3c6c2d3d1b9f574c751"`);
    await queryRunner.query(`DROP TABLE "alerts"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_99dffb613a2e253f12163b0891"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_ace513fa30d485cfd25c11a9e4"`);
    await queryRunner.query(`DROP TABLE "users"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_47ff40415aabce091b0490119a"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_d6e751a65db618e96cfdcdc8d0"`);
    await queryRunner.query(`DROP TABLE "sign_in_codes"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_c7ffaabd1d19b55da4618231bd"`);
    await queryRunner.query(`DROP TABLE "sessions"`);
    await queryRunner.query(`DROP INDEX "public"."IDX_94c371aff70dedeb89dae39f44"`);
    await queryRunner.query(`DROP TABLE "push_tokens"`);
  }
}
