import * as v from 'valibot';
import { restActorSchema, timestampSchema } from '../commonSchemas';

const postSchema = v.object({
  node_id: v.string(),
  user: restActorSchema,
  body: v.nullish(v.string(), ''),
});

/** `label` is `owner:branch`, and null when the owner's account is deleted. */
const branchSchema = v.object({ ref: v.string(), label: v.nullable(v.string()) });

export const issueSchema = v.object({
  ...postSchema.entries,
  title: v.string(),
  state: v.picklist(['open', 'closed']),
  labels: v.array(v.object({ name: v.string() })),
  created_at: timestampSchema,
});

export const pullRequestSchema = v.object({
  ...issueSchema.entries,
  draft: v.optional(v.boolean(), false),
  merged: v.boolean(),
  head: branchSchema,
  base: branchSchema,
  changed_files: v.number(),
  additions: v.number(),
  deletions: v.number(),
});

export const commentSchema = v.object({
  ...postSchema.entries,
  id: v.number(),
  created_at: timestampSchema,
  minimized: v.nullish(v.object({}), null),
});

export const reviewSchema = v.object({
  ...postSchema.entries,
  id: v.number(),
  state: v.string(),
  submitted_at: v.nullish(timestampSchema, null),
});

export const inlineCommentSchema = v.object({
  ...postSchema.entries,
  id: v.number(),
  created_at: timestampSchema,
  pull_request_review_id: v.nullable(v.number()),
  in_reply_to_id: v.nullish(v.number()),
  path: v.string(),
  diff_hunk: v.nullish(v.string(), ''),
});

export type RestPost = v.InferOutput<typeof postSchema>;
export type RestIssue = v.InferOutput<typeof issueSchema>;
export type RestPullRequest = v.InferOutput<typeof pullRequestSchema>;
export type RestComment = v.InferOutput<typeof commentSchema>;
export type RestReview = v.InferOutput<typeof reviewSchema>;
export type RestInlineComment = v.InferOutput<typeof inlineCommentSchema>;
