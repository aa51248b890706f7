import type { Post } from '../../types/subject';
import type { Activity } from '../../types/thread';
import { createSnippet } from '../markdownText';

export function summarizePost(post: Post): Activity {
  return {
    actor: post.author,
    createdAt: post.createdAt,
    snippet: createSnippet(post.body || (post.inlineBodies.at(-1) ?? '')),
    verdict: post.verdict,
  };
}
