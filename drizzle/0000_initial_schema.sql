CREATE TABLE `categories` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`name` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `categories_name_unique` ON `categories` (`name`);--> statement-breakpoint
CREATE TABLE `dialogue_lines` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`kind` text NOT NULL,
	`speaker` text,
	`film_id` text,
	`parent_id` text,
	`project_id` text,
	`tags` text NOT NULL,
	`text` text NOT NULL,
	FOREIGN KEY (`film_id`) REFERENCES `films`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`parent_id`) REFERENCES `dialogue_lines`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `dialogue_lines_film_id` ON `dialogue_lines` (`film_id`);--> statement-breakpoint
CREATE INDEX `dialogue_lines_parent_id` ON `dialogue_lines` (`parent_id`);--> statement-breakpoint
CREATE INDEX `dialogue_lines_project_id` ON `dialogue_lines` (`project_id`);--> statement-breakpoint
CREATE TABLE `films` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`title` text NOT NULL,
	`year` integer,
	`director` text,
	`genre` text,
	`poster_uri` text,
	`external_id` text,
	`status` text NOT NULL,
	`rating` real,
	`watched_on` text,
	`plot` text,
	`note` text
);
--> statement-breakpoint
CREATE TABLE `materials` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`title` text NOT NULL,
	`image_uri` text NOT NULL,
	`category_id` text,
	`film_id` text,
	`timecode` text,
	`shot_type` text,
	`note` text,
	FOREIGN KEY (`category_id`) REFERENCES `categories`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`film_id`) REFERENCES `films`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `materials_category_id` ON `materials` (`category_id`);--> statement-breakpoint
CREATE INDEX `materials_film_id` ON `materials` (`film_id`);--> statement-breakpoint
CREATE TABLE `projects` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`name` text NOT NULL,
	`collaborators` text NOT NULL,
	`description` text
);
--> statement-breakpoint
CREATE TABLE `reviews` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`title` text NOT NULL,
	`film_id` text,
	`status` text NOT NULL,
	`tags` text NOT NULL,
	`word_count` integer NOT NULL,
	`excerpt` text NOT NULL,
	`body` text NOT NULL,
	FOREIGN KEY (`film_id`) REFERENCES `films`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `reviews_film_id` ON `reviews` (`film_id`);--> statement-breakpoint
CREATE TABLE `tasks` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`project_id` text NOT NULL,
	`title` text NOT NULL,
	`type` text NOT NULL,
	`assignee` text,
	`due_date` text,
	`progress` integer NOT NULL,
	`status` text NOT NULL,
	`notes` text,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `tasks_project_id` ON `tasks` (`project_id`);