import { bots } from '../../dev/github/accounts';

export function addBotComments(thread, commentCount = 3) {
  const commenters = [bots.codecov, bots.vercel, bots.coderabbit];
  for (let index = 0; index < commentCount; index++) {
    thread.addComment(commenters[index % commenters.length]);
  }
  return thread;
}
