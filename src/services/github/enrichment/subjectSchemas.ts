import * as v from 'valibot';
import { createNodesSchema, graphqlActorSchema, timestampSchema } from '../commonSchemas';

export interface Connection<Node> {
  totalCount: number;
  nodes: Node[];
}

function createConnectionSchema<Node>(
  nodeSchema: v.GenericSchema<unknown, Node>,
): v.GenericSchema<unknown, Connection<Node>> {
  return v.object({ totalCount: v.number(), nodes: createNodesSchema(nodeSchema) });
}

const postSchema = v.object({
  author: graphqlActorSchema,
  createdAt: timestampSchema,
  body: v.string(),
});

const reviewSchema = v.object({
  author: graphqlActorSchema,
  submittedAt: timestampSchema,
  body: v.string(),
  state: v.string(),
  comments: createConnectionSchema(v.object({ body: v.string() })),
});

const reviewerSchema = v.nullable(
  v.object({ __typename: v.string(), isViewer: v.optional(v.boolean()) }),
);

const eventEntries = { createdAt: timestampSchema, actor: graphqlActorSchema };

const timelineEventSchema = v.variant('__typename', [
  v.object({
    ...eventEntries,
    __typename: v.literal('ReviewRequestedEvent'),
    requestedReviewer: reviewerSchema,
  }),
  v.object({
    ...eventEntries,
    __typename: v.literal('AssignedEvent'),
    assignee: v.nullable(v.object({ isViewer: v.optional(v.boolean()) })),
  }),
]);

const timelineSchema = v.object({ nodes: createNodesSchema(timelineEventSchema) });

export const pullRequestSchema = v.object({
  ...postSchema.entries,
  url: v.string(),
  state: v.picklist(['OPEN', 'CLOSED', 'MERGED']),
  isDraft: v.boolean(),
  headRefName: v.string(),
  statusCheckRollup: v.nullable(v.object({ state: v.string() })),
  viewerLatestReview: v.nullable(v.object({ submittedAt: v.nullable(timestampSchema) })),
  reviewRequests: v.nullable(
    v.object({ nodes: createNodesSchema(v.object({ requestedReviewer: reviewerSchema })) }),
  ),
  timelineItems: timelineSchema,
  comments: createConnectionSchema(postSchema),
  reviews: v.nullable(createConnectionSchema(reviewSchema), { totalCount: 0, nodes: [] }),
});

export const issueSchema = v.object({
  ...postSchema.entries,
  url: v.string(),
  closed: v.boolean(),
  timelineItems: timelineSchema,
  comments: createConnectionSchema(postSchema),
});

export const discussionSchema = v.object({
  ...postSchema.entries,
  url: v.string(),
  closed: v.boolean(),
  comments: createConnectionSchema(
    v.object({ ...postSchema.entries, replies: createConnectionSchema(postSchema) }),
  ),
});

/** `Release.author` has type User, so it is null for an app. Such a release is left out. */
export const releasesSchema = v.object({
  nodes: createNodesSchema(
    v.fallback(
      v.nullable(
        v.object({
          databaseId: v.number(),
          url: v.string(),
          createdAt: timestampSchema,
          author: v.nonNullable(graphqlActorSchema),
        }),
      ),
      null,
    ),
  ),
});

export type PostNode = v.InferOutput<typeof postSchema>;
export type ReviewNode = v.InferOutput<typeof reviewSchema>;
export type ReviewerNode = v.InferOutput<typeof reviewerSchema>;
export type TimelineEventNode = v.InferOutput<typeof timelineEventSchema>;
