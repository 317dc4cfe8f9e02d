import { z } from "zod";

import { MAX_BODY, MAX_CAMPUS } from "@/lib/circle/text";

import type { Endpoint } from "./endpoint";
import { typedLine, typedText } from "./typed-text";

export const REVIEW_CATEGORIES = ["dorm", "teaching", "canteen"] as const;
export type ReviewCategory = (typeof REVIEW_CATEGORIES)[number];

export const REPORT_REASONS = [
  "scam",
  "abuse",
  "untrue",
  "privacy",
  "other",
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const MAX_RATING = 5;

const category = z.enum(REVIEW_CATEGORIES);
const rating = z.int().min(1).max(MAX_RATING);

/** A reply has this shape too, with its `parentId` set, and is edited, deleted and reported in the same way. */
const postSchema = z.object({
  id: z.string(),
  parentId: z.string().nullable(),
  collegeId: z.string(),
  authorId: z.string(),
  authorName: z.string(),
  kind: z.enum(["post", "review"]),
  category: category.nullable(),
  rating: z.number().nullable(),
  campus: z.string().nullable(),
  body: z.string(),
  /** ISO 8601. */
  createdAt: z.string(),
  isEdited: z.boolean(),
  replyCount: z.number(),
  /** Only its author is sent a hidden post. */
  state: z.enum(["visible", "hidden"]),
});
export type Post = z.infer<typeof postSchema>;

const pageSchema = z.object({
  posts: z.array(postSchema),
  nextCursor: z.string().nullable(),
});
export type PostPage = z.infer<typeof pageSchema>;

/** Each person counts once, by their latest review. */
const ratingSummarySchema = z.object({
  category,
  average: z.number(),
  people: z.number(),
});
export type RatingSummary = z.infer<typeof ratingSummarySchema>;

const collegeId = typedLine(64);
const cursor = z
  .string()
  .regex(/^\d{1,18}$/)
  .optional();
const params = z.object({ id: z.uuid() });
const body = typedText(MAX_BODY);
const review = z.object({
  category,
  rating,
  campus: typedLine(MAX_CAMPUS).nullish(),
});

/** The app chooses the id once per draft, so sending a draft again cannot make a second post. */
const newReply = z.object({ id: z.uuid().optional(), body });
export type NewReply = z.infer<typeof newReply>;

const newPost = z.discriminatedUnion("kind", [
  newReply.extend({ collegeId, kind: z.literal("post") }),
  newReply.extend({ collegeId, kind: z.literal("review"), ...review.shape }),
]);
export type NewPost = z.infer<typeof newPost>;

const postChanges = review.partial().extend({ body });
export type PostChanges = z.infer<typeof postChanges>;

const feedQuery = z.object({
  collegeId,
  category: category.optional(),
  cursor,
});
export type FeedQuery = z.infer<typeof feedQuery>;

export const listPosts = {
  method: "GET",
  url: "/posts",
  schema: { querystring: feedQuery, response: { 200: pageSchema } },
} as const satisfies Endpoint;

export const createPost = {
  method: "POST",
  url: "/posts",
  schema: { body: newPost, response: { 200: postSchema } },
} as const satisfies Endpoint;

export const getPost = {
  method: "GET",
  url: "/posts/:id",
  schema: { params, response: { 200: postSchema } },
} as const satisfies Endpoint;

export const editPost = {
  method: "PATCH",
  url: "/posts/:id",
  schema: { params, body: postChanges, response: { 200: postSchema } },
} as const satisfies Endpoint;

export const deletePost = {
  method: "DELETE",
  url: "/posts/:id",
  schema: { params },
} as const satisfies Endpoint;

export const reportPost = {
  method: "POST",
  url: "/posts/:id/report",
  schema: {
    params,
    body: z.object({ reason: z.enum(REPORT_REASONS).optional() }).nullish(),
  },
} as const satisfies Endpoint;

export const listReplies = {
  method: "GET",
  url: "/posts/:id/replies",
  schema: {
    params,
    querystring: z.object({ cursor }),
    response: { 200: pageSchema },
  },
} as const satisfies Endpoint;

export const createReply = {
  method: "POST",
  url: "/posts/:id/replies",
  schema: { params, body: newReply, response: { 200: postSchema } },
} as const satisfies Endpoint;

export const listRatings = {
  method: "GET",
  url: "/ratings",
  schema: {
    querystring: z.object({ collegeId }),
    response: { 200: z.object({ ratings: z.array(ratingSummarySchema) }) },
  },
} as const satisfies Endpoint;

export interface CircleApi {
  /** Newest first. With a category, only those reviews. */
  feed(query: FeedQuery): Promise<PostPage>;
  ratings(collegeId: string): Promise<RatingSummary[]>;
  get(id: string): Promise<Post>;
  /** Oldest first. */
  replies(id: string, cursor?: string): Promise<PostPage>;
  post(post: NewPost): Promise<Post>;
  reply(id: string, reply: NewReply): Promise<Post>;
  edit(id: string, changes: PostChanges): Promise<Post>;
  remove(id: string): Promise<void>;
  report(id: string, reason: ReportReason): Promise<void>;
}
