updatedAt: 2027-01-08
basis: 教育部普通高校招生工作规定
entries:
  - id: parallel-choice
    question: 什么是平行志愿？
    variants: [平行志愿怎么录取, 平行志愿的投档规则, 分数优先遵循志愿是什么意思]
    keywords: [平行志愿, 分数优先, 遵循志愿]
    common: true
    answer: |
      平行志愿的规则是**分数优先、遵循志愿、一轮投档**。

      考试院按位次从高到低逐个处理考生。轮到你时，从第一个志愿往后找，遇到第一个还有名额的就投档，后面的志愿随即失效。
