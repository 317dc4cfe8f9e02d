import memoize from "lodash/memoize";

import { SAMPLE_THREADS, TEST_LOGIN } from "@/dev/sample-circle";
import { addPost, addReply } from "@/server/circle/writing";
import type { Db } from "@/server/database/connect";

/** Gives a database that has no accounts the test login and the sample posts. */
export async function seedCircle(db: Db): Promise<void> {
  if (await db.selectFrom("accounts").select("id").limit(1).executeTakeFirst())
    return;

  await db.transaction().execute(async (tx) => {
    await tx.insertInto("accounts").values(TEST_LOGIN).execute();
    const idOf = memoize(async (nickname: string) => {
      const id = crypto.randomUUID();
      await tx
        .insertInto("accounts")
        .values({ id, nickname, email: `${id}@zemu.test` })
        .execute();
      return id;
    });
    for (const { author, post, replies = [] } of SAMPLE_THREADS) {
      const head = await addPost(tx, await idOf(author), post);
      for (const reply of replies)
        await addReply(tx, await idOf(reply.author), head.id, reply);
    }
  });
}
