import {
  type QueryKey,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";

import type { AccountApi } from "@/api/contract/accounts";
import type { CircleApi, PostPage } from "@/api/contract/circle";
import { RemoteError } from "@/api/remote-error";
import { i18n } from "@/lib/i18n";
import { showToast } from "@/services/toast";
import { useCircle } from "@/store/circle";
import { forgetSession, useSession } from "@/store/session";

import { useServices } from "./use-services";

interface MemberApi {
  account: AccountApi;
  circle: CircleApi;
}

export function useIsSignedIn(): boolean {
  return useSession(({ token }) => Boolean(token));
}

function useMember() {
  const { remote } = useServices();
  const token = useSession((session) => session.token);

  async function run<Result>(
    call: (api: MemberApi) => Promise<Result>,
  ): Promise<Result> {
    if (!token) throw new RemoteError("signedOut");
    return call({
      account: remote.account(token),
      circle: remote.circle(token),
    }).catch(async (error: unknown) => {
      const isRevoked =
        error instanceof RemoteError && error.code === "signedOut";
      if (isRevoked && useSession.getState().token === token) {
        showToast("info", i18n.t("circle.refused.signedOut"));
        await forgetSession(remote);
      }
      throw error;
    });
  }

  // Keyed by token, so that on a shared phone nothing cached for one account is shown to the next.
  return { run, rootKey: ["member", token], isSignedIn: Boolean(token) };
}

export function useMemberQuery<Result>(
  key: QueryKey,
  read: (api: MemberApi) => Promise<Result>,
) {
  const { run, rootKey, isSignedIn } = useMember();
  return useQuery({
    queryKey: [...rootKey, ...key],
    queryFn: () => run(read),
    enabled: isSignedIn,
  });
}

/** A success refreshes everything on screen, since one write may change feeds, counts and averages. */
export function useMemberMutation<Input = void>(
  write: (api: MemberApi, input: Input) => Promise<unknown>,
  onSuccess?: () => void,
) {
  const { run } = useMember();
  const refresh = useMemberRefresh();
  return useMutation({
    mutationFn: (input: Input) => run((api) => write(api, input)),
    onSuccess() {
      onSuccess?.();
      void refresh();
    },
  });
}

export function usePostPages(
  key: QueryKey,
  readPage: (circle: CircleApi, cursor?: string) => Promise<PostPage>,
) {
  const { run, rootKey, isSignedIn } = useMember();
  const dropPostedDrafts = useCircle((state) => state.dropPostedDrafts);
  return useInfiniteQuery({
    queryKey: [...rootKey, ...key],
    async queryFn({ pageParam }) {
      const page = await run(({ circle }) => readPage(circle, pageParam));
      dropPostedDrafts(page.posts);
      return page;
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.posts),
    enabled: isSignedIn,
  });
}

/** Has no data while signed out. */
export function useAccount() {
  return useMemberQuery(["account"], ({ account }) => account.get());
}

export function useRatings(collegeId: string | null) {
  return useMemberQuery(["ratings", collegeId], async ({ circle }) =>
    collegeId ? circle.ratings(collegeId) : [],
  );
}

/** True once the server has said that this account must verify a number before it posts. */
export function useNeedsMobile(): boolean {
  return useAccount().data?.mayPost === false;
}

/** Reloads everything of the account's that is on screen. */
export function useMemberRefresh() {
  const { rootKey: queryKey } = useMember();
  const queries = useQueryClient();
  return () => queries.invalidateQueries({ queryKey });
}
