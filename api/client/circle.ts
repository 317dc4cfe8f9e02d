import * as circle from "@/api/contract/circle";

import type { Http } from "./http";

export function createCircleApi(
  { call }: Http,
  token: string,
): circle.CircleApi {
  return {
    feed: (query) => call(circle.listPosts, { token, query }),
    ratings: async (collegeId) =>
      (await call(circle.listRatings, { token, query: { collegeId } })).ratings,
    get: (id) => call(circle.getPost, { token, params: { id } }),
    replies: (id, cursor) =>
      call(circle.listReplies, { token, params: { id }, query: { cursor } }),
    post: (body) => call(circle.createPost, { token, body }),
    reply: (id, body) =>
      call(circle.createReply, { token, params: { id }, body }),
    edit: (id, body) => call(circle.editPost, { token, params: { id }, body }),
    remove: (id) => call(circle.deletePost, { token, params: { id } }),
    report: (id, reason) =>
      call(circle.reportPost, { token, params: { id }, body: { reason } }),
  };
}
