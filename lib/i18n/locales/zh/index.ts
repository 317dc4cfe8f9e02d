import advice from "./advice.json";
import ai from "./ai.json";
import assistant from "./assistant.json";
import circle from "./circle.json";
import common from "./common.json";
import data from "./data.json";
import decide from "./decide.json";
import flow from "./flow.json";
import knowledge from "./knowledge.json";
import library from "./library.json";
import life from "./life.json";
import me from "./me.json";
import pro from "./pro.json";
import report from "./report.json";
import study from "./study.json";
import terms from "./terms.json";

export const zh = {
  advice,
  ai,
  assistant,
  circle,
  common,
  data,
  decide,
  flow,
  knowledge,
  library,
  life,
  me,
  pro,
  report,
  study,
  terms,
};
