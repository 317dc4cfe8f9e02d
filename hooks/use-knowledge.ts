import {
  listArticles,
  listQaEntries,
  loadQaSearch,
} from "@/db/reference/knowledge";
import { searchArticles } from "@/lib/knowledge/article-search";

import { useAfterPaint } from "./use-after-paint";
import { useLocalQuery } from "./use-database";
import { useProfile } from "./use-profile";

export function useArticles() {
  return useLocalQuery(["articles"], listArticles);
}

export function useQaEntries() {
  return useLocalQuery(["qa-entries"], listQaEntries);
}

function useQaSearch() {
  // Building the index is the slow part, so the list of questions is drawn first.
  const enabled = useAfterPaint(useQaEntries().isFetched, false);
  return useLocalQuery(["qa-search"], loadQaSearch, { enabled });
}

/** The best local answers. A question that names no province is taken to mean the profile's. */
export function useQaMatches(question: string) {
  const { data: search, isError, refetch } = useQaSearch();
  const provinceCode = useProfile()?.provinceCode;
  return { data: search?.(question, { provinceCode }), isError, refetch };
}

/** Best first; blank text gives every article. */
export function useArticleMatches(text: string) {
  const { data: articles, isError, refetch } = useArticles();
  const searchQa = useQaSearch().data ?? (() => []);
  return {
    data: articles && searchArticles(articles, text, searchQa),
    isError,
    refetch,
  };
}
