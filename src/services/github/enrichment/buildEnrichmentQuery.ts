import type { ListedThread } from '../../../types/thread';
import type { GraphqlQuery } from '../sendGraphqlQuery';

/** How many of the latest posts a query fetches for each subject. */
export interface PostWindow {
  commentCount: number;
  /** Reviews and discussion comments. Each has a nested connection, which adds to the point cost. */
  parentPostCount: number;
  /** Inline comments of each review, and replies to each discussion comment. */
  nestedPostCount: number;
}

export const STANDARD_WINDOW: PostWindow = {
  commentCount: 10,
  parentPostCount: 5,
  nestedPostCount: 10,
};
export const EXTENDED_WINDOW: PostWindow = {
  commentCount: 100,
  parentPostCount: 40,
  nestedPostCount: 50,
};

const COMMON_FRAGMENTS = {
  actor: 'fragment ActorFields on Actor { __typename login avatarUrl(size: 80) }',
  post: 'fragment PostFields on Comment { author { ...ActorFields } createdAt body }',
};

// Team fields are omitted: without the read:org scope they fail the whole query.
function buildPullRequestFragment(postWindow: PostWindow): string {
  return `fragment PullRequestFields on PullRequest {
    ...PostFields url state isDraft headRefName
    statusCheckRollup { state }
    viewerLatestReview { submittedAt }
    reviewRequests(first: 100) { nodes { requestedReviewer { __typename ... on User { isViewer } } } }
    timelineItems(last: 30, itemTypes: [REVIEW_REQUESTED_EVENT, ASSIGNED_EVENT]) {
      nodes {
        __typename
        ... on ReviewRequestedEvent {
          createdAt actor { ...ActorFields } requestedReviewer { __typename ... on User { isViewer } }
        }
        ... on AssignedEvent { createdAt actor { ...ActorFields } assignee { ... on User { isViewer } } }
      }
    }
    comments(last: ${postWindow.commentCount}) { totalCount nodes { ...PostFields } }
    reviews(last: ${postWindow.parentPostCount}, states: [COMMENTED, APPROVED, CHANGES_REQUESTED, DISMISSED]) {
      totalCount
      nodes {
        author { ...ActorFields } submittedAt body state
        comments(last: ${postWindow.nestedPostCount}) { totalCount nodes { body } }
      }
    }
  }`;
}

function buildIssueFragment(postWindow: PostWindow): string {
  return `fragment IssueFields on Issue {
    ...PostFields url closed
    timelineItems(last: 10, itemTypes: [ASSIGNED_EVENT]) {
      nodes {
        __typename
        ... on AssignedEvent { createdAt actor { ...ActorFields } assignee { ... on User { isViewer } } }
      }
    }
    comments(last: ${postWindow.commentCount}) { totalCount nodes { ...PostFields } }
  }`;
}

function buildDiscussionFragment(postWindow: PostWindow): string {
  return `fragment DiscussionFields on Discussion {
    ...PostFields url closed
    comments(last: ${postWindow.parentPostCount}) {
      totalCount
      nodes { ...PostFields replies(last: ${postWindow.nestedPostCount}) { totalCount nodes { ...PostFields } } }
    }
  }`;
}

const NUMBERED_SUBJECTS = {
  PullRequest: { field: 'pullRequest', buildFragment: buildPullRequestFragment },
  Issue: { field: 'issue', buildFragment: buildIssueFragment },
  Discussion: { field: 'discussion', buildFragment: buildDiscussionFragment },
};

const RELEASE_SELECTION = `releases(first: 10, orderBy: { field: CREATED_AT, direction: DESC }) {
  nodes { databaseId url createdAt author { ...ActorFields } }
}`;

function isNumberedSubjectType(subjectType: string): subjectType is keyof typeof NUMBERED_SUBJECTS {
  return subjectType in NUMBERED_SUBJECTS;
}

export function canQuerySubject({
  repo,
  subjectType,
  subjectNumber,
  subjectUrl,
}: ListedThread): boolean {
  const isIdentified = isNumberedSubjectType(subjectType)
    ? subjectNumber !== null
    : subjectType === 'Release' && subjectUrl !== null;
  return isIdentified && repo.includes('/');
}

export function getThreadAlias(threadIndex: number): string {
  return `thread${threadIndex}`;
}

/** Each of `threads` must satisfy `canQuerySubject`. Text from GitHub is passed only in variables. */
export function buildEnrichmentQuery(
  threads: ListedThread[],
  postWindow: PostWindow,
): GraphqlQuery {
  const variables: GraphqlQuery['variables'] = {};
  // An unused fragment is a validation error, so each is added on first use.
  const fragments = new Set([COMMON_FRAGMENTS.actor]);

  const selections = threads.map(({ repo, subjectType, subjectNumber }, index) => {
    const [owner = '', name = ''] = repo.split('/');
    variables[`owner${index}`] = owner;
    variables[`name${index}`] = name;
    let subjectSelection = RELEASE_SELECTION;
    if (isNumberedSubjectType(subjectType)) {
      const { field, buildFragment } = NUMBERED_SUBJECTS[subjectType];
      variables[`number${index}`] = subjectNumber;
      fragments.add(COMMON_FRAGMENTS.post).add(buildFragment(postWindow));
      subjectSelection = `${field}(number: $number${index}) { ...${subjectType}Fields }`;
    }
    return `${getThreadAlias(index)}: repository(owner: $owner${index}, name: $name${index}) { subject: ${subjectSelection} }`;
  });

  const declarations = Object.entries(variables).map(
    ([name, value]) => `$${name}: ${typeof value === 'number' ? 'Int!' : 'String!'}`,
  );
  const operation = `query EnrichThreads(${declarations.join(' ')}) { ${selections.join('\n')} }`;
  return { query: [operation, ...fragments].join('\n'), variables };
}
