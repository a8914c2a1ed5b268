CREATE TABLE `allocations` (
	`id` text PRIMARY KEY NOT NULL,
	`payment_id` text NOT NULL,
	`period_month` text NOT NULL,
	`amount_paise` integer NOT NULL,
	FOREIGN KEY (`payment_id`) REFERENCES `payments`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "allocations_month" CHECK(strftime('%Y-%m', "allocations"."period_month" || '-01') is "allocations"."period_month"),
	CONSTRAINT "allocations_amount" CHECK(typeof("allocations"."amount_paise") in ('integer', 'null') and "allocations"."amount_paise" between 1 and 9007199254740991)
);
--> statement-breakpoint
CREATE INDEX `allocations_by_advance` ON `allocations` (`payment_id`);--> statement-breakpoint
CREATE TABLE `attendance` (
	`id` text PRIMARY KEY NOT NULL,
	`helper_id` text NOT NULL,
	`date` text NOT NULL,
	`shift` text NOT NULL,
	`status` text NOT NULL,
	`arrival_time` text,
	`member_count` integer,
	`work_done` text NOT NULL,
	`food_prepared` text,
	`notes` text,
	`notes_lang` text NOT NULL,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`helper_id`) REFERENCES `helpers`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "attendance_date" CHECK(date("attendance"."date", '+0 days') is "attendance"."date"),
	CONSTRAINT "attendance_shift" CHECK("attendance"."shift" in ('AM', 'PM')),
	CONSTRAINT "attendance_status" CHECK("attendance"."status" in ('PRESENT', 'ABSENT_UNPAID', 'PAID_LEAVE', 'WEEKLY_OFF', 'HOUSEHOLD_CANCELLED', 'NOT_MARKED')),
	CONSTRAINT "attendance_arrival" CHECK("attendance"."arrival_time" glob '[0-2][0-9]:[0-5][0-9]'),
	CONSTRAINT "attendance_members" CHECK(typeof("attendance"."member_count") in ('integer', 'null') and "attendance"."member_count" between 1 and 30),
	CONSTRAINT "attendance_notes" CHECK(length("attendance"."notes") <= 500),
	CONSTRAINT "attendance_language" CHECK("attendance"."notes_lang" in ('en', 'hi', 'mr'))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `attendance_by_shift` ON `attendance` (`helper_id`,`date`,`shift`);--> statement-breakpoint
CREATE INDEX `attendance_unpaid` ON `attendance` (`helper_id`,`date`,`shift`,`status`) WHERE status = 'ABSENT_UNPAID';--> statement-breakpoint
CREATE TABLE `extras` (
	`id` text PRIMARY KEY NOT NULL,
	`helper_id` text NOT NULL,
	`date` text NOT NULL,
	`kind` text NOT NULL,
	`amount_paise` integer NOT NULL,
	`description` text NOT NULL,
	FOREIGN KEY (`helper_id`) REFERENCES `helpers`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "extras_date" CHECK(date("extras"."date", '+0 days') is "extras"."date"),
	CONSTRAINT "extras_kind" CHECK("extras"."kind" in ('EXTRA_WORK', 'BONUS')),
	CONSTRAINT "extras_amount" CHECK(typeof("extras"."amount_paise") in ('integer', 'null') and "extras"."amount_paise" between 1 and 9007199254740991)
);
--> statement-breakpoint
CREATE INDEX `extras_by_date` ON `extras` (`helper_id`,`date`);--> statement-breakpoint
CREATE TABLE `helpers` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`join_date` text NOT NULL,
	`end_date` text,
	`created_at` text NOT NULL,
	`archived` integer NOT NULL,
	`language` text,
	`gaps` text NOT NULL,
	CONSTRAINT "helpers_name" CHECK(length("helpers"."name") between 1 and 60),
	CONSTRAINT "helpers_dates" CHECK(date("helpers"."join_date", '+0 days') is "helpers"."join_date" and date("helpers"."end_date", '+0 days') is "helpers"."end_date" and "helpers"."end_date" >= "helpers"."join_date"),
	CONSTRAINT "helpers_language" CHECK("helpers"."language" in ('en', 'hi', 'mr'))
);
--> statement-breakpoint
CREATE TABLE `payments` (
	`id` text PRIMARY KEY NOT NULL,
	`helper_id` text NOT NULL,
	`date` text NOT NULL,
	`amount_paise` integer NOT NULL,
	`method` text NOT NULL,
	`type` text NOT NULL,
	`period_month` text,
	`note` text,
	`instalment_paise` integer,
	`settled_with` text,
	`extra_id` text,
	FOREIGN KEY (`helper_id`) REFERENCES `helpers`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`extra_id`) REFERENCES `extras`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "payments_date" CHECK(date("payments"."date", '+0 days') is "payments"."date"),
	CONSTRAINT "payments_amounts" CHECK(typeof("payments"."amount_paise") in ('integer', 'null') and "payments"."amount_paise" between 1 and 9007199254740991 and typeof("payments"."instalment_paise") in ('integer', 'null') and "payments"."instalment_paise" between 1 and 9007199254740991),
	CONSTRAINT "payments_method" CHECK("payments"."method" in ('CASH', 'UPI', 'BANK')),
	CONSTRAINT "payments_type" CHECK("payments"."type" in ('SALARY', 'ADVANCE')),
	CONSTRAINT "payments_months" CHECK(strftime('%Y-%m', "payments"."period_month" || '-01') is "payments"."period_month" and strftime('%Y-%m', "payments"."settled_with" || '-01') is "payments"."settled_with")
);
--> statement-breakpoint
CREATE INDEX `payments_by_date` ON `payments` (`helper_id`,`date`);--> statement-breakpoint
CREATE UNIQUE INDEX `payments_by_extra` ON `payments` (`extra_id`);--> statement-breakpoint
CREATE TABLE `periods` (
	`id` text PRIMARY KEY NOT NULL,
	`helper_id` text NOT NULL,
	`month` text NOT NULL,
	`status` text NOT NULL,
	`finalised_at` text,
	`snapshot` text,
	`earlier_payables` text NOT NULL,
	FOREIGN KEY (`helper_id`) REFERENCES `helpers`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "periods_month" CHECK(strftime('%Y-%m', "periods"."month" || '-01') is "periods"."month"),
	CONSTRAINT "periods_status" CHECK("periods"."status" in ('OPEN', 'FINALISED')),
	CONSTRAINT "periods_snapshot" CHECK(("periods"."status" = 'FINALISED') = ("periods"."snapshot" is not null)),
	CONSTRAINT "periods_finalised_at" CHECK(("periods"."status" = 'FINALISED') = ("periods"."finalised_at" is not null))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `periods_by_month` ON `periods` (`helper_id`,`month`);--> statement-breakpoint
CREATE TABLE `plans` (
	`id` text PRIMARY KEY NOT NULL,
	`helper_id` text NOT NULL,
	`date` text NOT NULL,
	`shift` text NOT NULL,
	`status` text NOT NULL,
	FOREIGN KEY (`helper_id`) REFERENCES `helpers`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "plans_date" CHECK(date("plans"."date", '+0 days') is "plans"."date"),
	CONSTRAINT "plans_shift" CHECK("plans"."shift" in ('AM', 'PM')),
	CONSTRAINT "plans_status" CHECK("plans"."status" in ('PRESENT', 'ABSENT_UNPAID', 'PAID_LEAVE', 'WEEKLY_OFF', 'HOUSEHOLD_CANCELLED', 'NOT_MARKED') and "plans"."status" <> 'NOT_MARKED')
);
--> statement-breakpoint
CREATE UNIQUE INDEX `plans_by_shift` ON `plans` (`helper_id`,`date`,`shift`);--> statement-breakpoint
CREATE TABLE `preferences` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `repayments` (
	`id` text PRIMARY KEY NOT NULL,
	`payment_id` text NOT NULL,
	`date` text NOT NULL,
	`amount_paise` integer NOT NULL,
	`kind` text NOT NULL,
	FOREIGN KEY (`payment_id`) REFERENCES `payments`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "repayments_date" CHECK(date("repayments"."date", '+0 days') is "repayments"."date"),
	CONSTRAINT "repayments_amount" CHECK(typeof("repayments"."amount_paise") in ('integer', 'null') and "repayments"."amount_paise" between 1 and 9007199254740991),
	CONSTRAINT "repayments_kind" CHECK("repayments"."kind" in ('REPAID', 'WRITTEN_OFF'))
);
--> statement-breakpoint
CREATE INDEX `repayments_by_advance` ON `repayments` (`payment_id`);--> statement-breakpoint
CREATE TABLE `salary_terms` (
	`id` text PRIMARY KEY NOT NULL,
	`helper_id` text NOT NULL,
	`monthly_amount_paise` integer NOT NULL,
	`effective_from` text NOT NULL,
	`day_basis` text NOT NULL,
	`paid_leave_days` integer NOT NULL,
	FOREIGN KEY (`helper_id`) REFERENCES `helpers`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "salary_terms_amount" CHECK(typeof("salary_terms"."monthly_amount_paise") in ('integer', 'null') and "salary_terms"."monthly_amount_paise" between 1 and 9007199254740991),
	CONSTRAINT "salary_terms_date" CHECK(date("salary_terms"."effective_from", '+0 days') is "salary_terms"."effective_from"),
	CONSTRAINT "salary_terms_basis" CHECK("salary_terms"."day_basis" in ('SCHEDULED', 'CALENDAR', 'FIXED_30')),
	CONSTRAINT "salary_terms_leave" CHECK(typeof("salary_terms"."paid_leave_days") in ('integer', 'null') and "salary_terms"."paid_leave_days" between 0 and 31)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `salary_terms_by_date` ON `salary_terms` (`helper_id`,`effective_from`);--> statement-breakpoint
CREATE TABLE `schedules` (
	`id` text PRIMARY KEY NOT NULL,
	`helper_id` text NOT NULL,
	`effective_from` text NOT NULL,
	`weekdays` text NOT NULL,
	`morning` integer NOT NULL,
	`evening` integer NOT NULL,
	FOREIGN KEY (`helper_id`) REFERENCES `helpers`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "schedules_date" CHECK(date("schedules"."effective_from", '+0 days') is "schedules"."effective_from"),
	CONSTRAINT "schedules_weekdays" CHECK(json_array_length("schedules"."weekdays") > 0),
	CONSTRAINT "schedules_shifts" CHECK("schedules"."morning" or "schedules"."evening")
);
--> statement-breakpoint
CREATE UNIQUE INDEX `schedules_by_date` ON `schedules` (`helper_id`,`effective_from`);