CREATE TABLE `diary_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`mood` integer,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`preview_markdown` text NOT NULL,
	`search_text` text NOT NULL,
	`body_text` text NOT NULL,
	`body_html` text NOT NULL,
	CONSTRAINT "diary_entries_date" CHECK("diary_entries"."date" is date("diary_entries"."date", '+0 days')),
	CONSTRAINT "diary_entries_mood" CHECK("diary_entries"."mood" in (1, 2, 3, 4, 5))
);
--> statement-breakpoint
CREATE INDEX `diary_entries_by_date` ON `diary_entries` (`date`,`created_at`,`mood`) WHERE "diary_entries"."deleted_at" is null;--> statement-breakpoint
CREATE INDEX `diary_entries_by_deletion` ON `diary_entries` (`deleted_at`) WHERE "diary_entries"."deleted_at" is not null;--> statement-breakpoint
CREATE TABLE `events` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`colour` text NOT NULL,
	`span` text NOT NULL,
	`rule` text,
	`series_id` text,
	`original_date` text,
	`group_id` text,
	`first_date` text NOT NULL,
	`last_date` text NOT NULL,
	`deleted_at` integer,
	`excluded_dates` text NOT NULL,
	`search_text` text NOT NULL,
	`notes` text NOT NULL,
	FOREIGN KEY (`series_id`) REFERENCES `events`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "events_title" CHECK(length("events"."title") between 1 and 200),
	CONSTRAINT "events_span" CHECK(coalesce("events"."span" ->> 'endAt' >= "events"."span" ->> 'startAt', "events"."span" ->> 'endDate' >= "events"."span" ->> 'startDate', 0))
);
--> statement-breakpoint
CREATE INDEX `events_by_dates` ON `events` (`last_date`,`first_date`) WHERE "events"."deleted_at" is null;--> statement-breakpoint
CREATE INDEX `events_by_series` ON `events` (`series_id`) WHERE "events"."series_id" is not null;--> statement-breakpoint
CREATE INDEX `events_by_group` ON `events` (`group_id`) WHERE "events"."group_id" is not null;--> statement-breakpoint
CREATE INDEX `events_by_deletion` ON `events` (`deleted_at`) WHERE "events"."deleted_at" is not null;--> statement-breakpoint
CREATE TABLE `goals` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`target_date` text,
	`created_at` integer NOT NULL,
	`deleted_at` integer,
	`search_text` text NOT NULL,
	CONSTRAINT "goals_title" CHECK(length("goals"."title") between 1 and 200),
	CONSTRAINT "goals_target_date" CHECK("goals"."target_date" is date("goals"."target_date", '+0 days'))
);
--> statement-breakpoint
CREATE INDEX `goals_by_target_date` ON `goals` (`target_date`) WHERE "goals"."target_date" is not null;--> statement-breakpoint
CREATE TABLE `habit_checks` (
	`habit_id` text NOT NULL,
	`date` text NOT NULL,
	`skipped` integer NOT NULL,
	`streak` integer NOT NULL,
	PRIMARY KEY(`habit_id`, `date`),
	FOREIGN KEY (`habit_id`) REFERENCES `habits`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "habit_checks_date" CHECK("habit_checks"."date" is date("habit_checks"."date", '+0 days'))
);
--> statement-breakpoint
CREATE INDEX `habit_checks_by_date` ON `habit_checks` (`date`);--> statement-breakpoint
CREATE TABLE `habits` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`weekdays` text NOT NULL,
	`past_schedules` text NOT NULL,
	`archived` integer NOT NULL,
	`created_at` integer NOT NULL,
	`deleted_at` integer,
	`search_text` text NOT NULL,
	CONSTRAINT "habits_name" CHECK(length("habits"."name") between 1 and 60)
);
--> statement-breakpoint
CREATE TABLE `images` (
	`id` text PRIMARY KEY NOT NULL,
	`note_id` text,
	`entry_id` text,
	`sort_order` integer NOT NULL,
	`file_name` text NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`note_id`) REFERENCES `notes`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`entry_id`) REFERENCES `diary_entries`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "images_one_owner" CHECK(("images"."note_id" is null) <> ("images"."entry_id" is null))
);
--> statement-breakpoint
CREATE INDEX `images_by_note` ON `images` (`note_id`,`sort_order`);--> statement-breakpoint
CREATE INDEX `images_by_entry` ON `images` (`entry_id`,`sort_order`);--> statement-breakpoint
CREATE TABLE `notes` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`colour` text NOT NULL,
	`category_id` text,
	`pinned` integer NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`preview_markdown` text NOT NULL,
	`search_text` text NOT NULL,
	`body_text` text NOT NULL,
	`body_html` text NOT NULL,
	FOREIGN KEY (`category_id`) REFERENCES `categories`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "notes_title" CHECK(length("notes"."title") between 0 and 200),
	CONSTRAINT "notes_colour" CHECK("notes"."colour" in ('plain', 'red', 'orange', 'yellow', 'green', 'teal', 'blue', 'purple'))
);
--> statement-breakpoint
CREATE INDEX `notes_by_update` ON `notes` (`pinned`,`updated_at`,`colour`,`category_id`) WHERE "notes"."deleted_at" is null;--> statement-breakpoint
CREATE INDEX `notes_by_creation` ON `notes` (`pinned`,`created_at`,`colour`,`category_id`) WHERE "notes"."deleted_at" is null;--> statement-breakpoint
CREATE INDEX `notes_by_deletion` ON `notes` (`deleted_at`) WHERE "notes"."deleted_at" is not null;--> statement-breakpoint
CREATE TABLE `reminders` (
	`id` text PRIMARY KEY NOT NULL,
	`target_type` text NOT NULL,
	`target_id` text NOT NULL,
	`fire_at` integer,
	`offset_minutes` integer,
	`rule` text,
	`enabled` integer NOT NULL,
	`silent_through` text,
	`undo_states` text,
	`snoozed_until` integer,
	`snoozed_date` text,
	`os_notification_id` text,
	CONSTRAINT "reminders_target_type" CHECK("reminders"."target_type" in ('task', 'habit', 'event', 'diary', 'note')),
	CONSTRAINT "reminders_one_timing" CHECK(("reminders"."fire_at" is not null) + ("reminders"."offset_minutes" is not null) + ("reminders"."rule" is not null) = 1)
);
--> statement-breakpoint
CREATE INDEX `reminders_by_target` ON `reminders` (`target_id`);--> statement-breakpoint
CREATE UNIQUE INDEX `reminders_one_rule_per_target` ON `reminders` (`target_id`) WHERE "reminders"."rule" is not null;--> statement-breakpoint
CREATE INDEX `reminders_by_snooze` ON `reminders` (`snoozed_until`) WHERE "reminders"."snoozed_until" is not null;--> statement-breakpoint
CREATE INDEX `reminders_by_notification` ON `reminders` (`os_notification_id`) WHERE "reminders"."os_notification_id" is not null;--> statement-breakpoint
CREATE TABLE `device_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`time_zone` text,
	`last_export_at` integer,
	`diary_lock_offered` integer NOT NULL,
	CONSTRAINT "device_state_singleton" CHECK("device_state"."id" in (1))
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`theme` text NOT NULL,
	`mode` text NOT NULL,
	`diary_lock` integer NOT NULL,
	`crash_reports` integer NOT NULL,
	CONSTRAINT "settings_singleton" CHECK("settings"."id" in (1))
);
--> statement-breakpoint
CREATE TABLE `categories` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`name_key` text NOT NULL,
	CONSTRAINT "categories_name" CHECK(length("categories"."name") between 1 and 30)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `categories_name_key` ON `categories` (`name_key`);--> statement-breakpoint
CREATE TABLE `labels` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`name_key` text NOT NULL,
	`colour` text NOT NULL,
	CONSTRAINT "labels_name" CHECK(length("labels"."name") between 1 and 30)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `labels_name_key` ON `labels` (`name_key`);--> statement-breakpoint
CREATE TABLE `members` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`colour` text NOT NULL,
	CONSTRAINT "members_name" CHECK(length("members"."name") between 1 and 40)
);
--> statement-breakpoint
CREATE TABLE `subtasks` (
	`id` text PRIMARY KEY NOT NULL,
	`task_id` text NOT NULL,
	`title` text NOT NULL,
	`done` integer NOT NULL,
	`assignee_id` text,
	`sort_order` integer NOT NULL,
	`search_text` text NOT NULL,
	FOREIGN KEY (`task_id`) REFERENCES `tasks`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`assignee_id`) REFERENCES `members`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "subtasks_title" CHECK(length("subtasks"."title") between 1 and 200)
);
--> statement-breakpoint
CREATE INDEX `subtasks_by_task` ON `subtasks` (`task_id`,`sort_order`,`done`);--> statement-breakpoint
CREATE INDEX `subtasks_by_assignee` ON `subtasks` (`assignee_id`) WHERE "subtasks"."assignee_id" is not null;--> statement-breakpoint
CREATE TABLE `task_labels` (
	`task_id` text NOT NULL,
	`label_id` text NOT NULL,
	PRIMARY KEY(`task_id`, `label_id`),
	FOREIGN KEY (`task_id`) REFERENCES `tasks`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`label_id`) REFERENCES `labels`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `task_labels_by_label` ON `task_labels` (`label_id`);--> statement-breakpoint
CREATE TABLE `tasks` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`priority` integer NOT NULL,
	`due_at` integer,
	`due_date` text,
	`is_checklist` integer NOT NULL,
	`assignee_id` text,
	`goal_id` text,
	`previous_task_id` text,
	`completed_at` integer,
	`sort_order` integer NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`search_text` text NOT NULL,
	`notes` text NOT NULL,
	FOREIGN KEY (`assignee_id`) REFERENCES `members`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`goal_id`) REFERENCES `goals`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`previous_task_id`) REFERENCES `tasks`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "tasks_title" CHECK(length("tasks"."title") between 1 and 200),
	CONSTRAINT "tasks_priority" CHECK("tasks"."priority" in (0, 1, 2, 3)),
	CONSTRAINT "tasks_due_date" CHECK("tasks"."due_date" is date("tasks"."due_date", '+0 days')),
	CONSTRAINT "tasks_one_due" CHECK("tasks"."due_at" is null or "tasks"."due_date" is null)
);
--> statement-breakpoint
CREATE INDEX `tasks_open_by_due` ON `tasks` (`due_date`,`due_at`,"priority" desc,"sort_order" desc) WHERE "tasks"."completed_at" is null and "tasks"."deleted_at" is null;--> statement-breakpoint
CREATE INDEX `tasks_open_by_priority` ON `tasks` ("priority" desc,`due_date`,`due_at`,"sort_order" desc) WHERE "tasks"."completed_at" is null and "tasks"."deleted_at" is null;--> statement-breakpoint
CREATE INDEX `tasks_by_completion` ON `tasks` (`completed_at`,`sort_order`) WHERE "tasks"."completed_at" is not null and "tasks"."deleted_at" is null;--> statement-breakpoint
CREATE INDEX `tasks_completed_by_due` ON `tasks` (`due_date`,`due_at`) WHERE "tasks"."completed_at" is not null and "tasks"."deleted_at" is null;--> statement-breakpoint
CREATE INDEX `tasks_by_sort_order` ON `tasks` (`sort_order`);--> statement-breakpoint
CREATE INDEX `tasks_by_assignee` ON `tasks` (`assignee_id`) WHERE "tasks"."assignee_id" is not null;--> statement-breakpoint
CREATE INDEX `tasks_by_goal` ON `tasks` (`goal_id`) WHERE "tasks"."goal_id" is not null;--> statement-breakpoint
CREATE INDEX `tasks_by_previous_task` ON `tasks` (`previous_task_id`) WHERE "tasks"."previous_task_id" is not null;--> statement-breakpoint
CREATE INDEX `tasks_by_deletion` ON `tasks` (`deleted_at`) WHERE "tasks"."deleted_at" is not null;