import { mkdir } from "node:fs/promises";

import fastifyStatic from "@fastify/static";

import {
  getListeningScript,
  getPaperFile,
  listPapers,
  MEDIA_TYPES,
} from "@/api/contract/papers";
import type { Routes } from "@/server/context";
import { HOUR } from "@/server/database/time";
import { callerOf } from "@/server/limits/caller";
import type { Limit } from "@/server/limits/counters";
import { Refusal } from "@/server/refusal";

import { fileNameOf, selectPapers } from "./shelf";

/** Roomy, because a whole campus may share one address. */
const DOWNLOADS: Limit = { name: "downloads", max: 600, windowSeconds: HOUR };

const noSuchPaper = () => new Refusal("notFound", "There is no such paper.");

export const paperRoutes: Routes = async (app, { db, settings, counters }) => {
  await mkdir(settings.PAPERS_DIR, { recursive: true });
  await app.register(fastifyStatic, {
    root: settings.PAPERS_DIR,
    serve: false,
    contentType: false,
  });

  app.route({
    ...listPapers,
    handler: async () => ({ papers: await selectPapers(db).execute() }),
  });

  app.route({
    ...getListeningScript,
    async handler({ params }) {
      const paper = await db
        .selectFrom("papers")
        .select("script")
        .where("id", "=", params.id)
        .executeTakeFirst();
      if (!paper?.script) throw noSuchPaper();
      return paper.script;
    },
  });

  app.route({
    ...getPaperFile,
    async handler(request, reply) {
      await counters.enforce(DOWNLOADS, callerOf(request));
      const paper = await selectPapers(db)
        .where("id", "=", request.params.id)
        .executeTakeFirstOrThrow(noSuchPaper);
      return reply
        .type(MEDIA_TYPES[paper.format])
        .header("x-content-type-options", "nosniff")
        .header(
          "repr-digest",
          `sha-256=:${Buffer.from(paper.sha256, "hex").toString("base64")}:`,
        )
        .sendFile(fileNameOf(paper));
    },
  });
};
