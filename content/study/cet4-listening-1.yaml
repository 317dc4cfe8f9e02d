- directions: Section A. You will hear a news report and then two questions.
  talk: |
    M: The public library in Green Valley has started lending tools as well as books.
    M: From this week, anyone with a library card can borrow a ladder, a drill or a sewing machine for up to five days.
    M: The idea came from a survey which found that most families use such tools only twice a year.
    M: Nearly all of the three hundred tools were given by local people.
    M: The service is free, but those who want an electric tool must first take a short safety class.
    M: If the program is successful, two more libraries will join it next spring.
  questions:
    - prompt: What is the news report mainly about?
      options:
        [
          A survey of reading habits.,
          A new service at a library.,
          A sale of used tools.,
          A plan to build two libraries.,
        ]
      answer: B
      explanation: 新闻首句点明主旨：图书馆开始 lending tools as well as books。
    - prompt: What must people do before borrowing an electric tool?
      options:
        [
          Pay a small fee.,
          Book it five days ahead.,
          Give a tool of their own.,
          Learn how to use it safely.,
        ]
      answer: D
      explanation: 原文是 must first take a short safety class。服务免费，five days 是借期。

- directions: Section B. You will hear a conversation and then four questions.
  talk: |
    W: Hi, Daniel. You look tired. Are you still working at the coffee shop?
    M: Yes, but I am thinking of leaving.
    M: The pay is fine and the people are nice, but I never get home before midnight.
    W: That must be hard when you have morning classes.
    W: Have you heard that the science museum is looking for weekend guides?
    M: No, I haven't. But I study history. Wouldn't they prefer a science student?
    W: Not necessarily. I worked there last year, and my major is English.
    W: What they care about most is whether you can explain things clearly to children.
    M: Well, I taught swimming at a summer camp for two years, so I am used to children.
    W: Then you should mention that when you apply.
    M: I will. Do I need a letter from one of my teachers?
    W: No. Just send them a short video in which you introduce an everyday object.
    W: But hurry. It has to reach them by Friday.
    M: In that case, I will record it tonight. Thanks, Emma.
  questions:
    - prompt: Why does the man want to leave his job?
      options:
        [
          He finishes work too late.,
          He is poorly paid.,
          He dislikes the other workers.,
          He has classes at weekends.,
        ]
      answer: A
      explanation: 留意转折：薪水和同事都不错，but I never get home before midnight。
    - prompt: What does the museum value most in a guide?
      options:
        [
          A degree in science.,
          A good knowledge of history.,
          The ability to explain things to children.,
          Experience in another museum.,
        ]
      answer: C
      explanation: 女士说 What they care about most is whether you can explain things clearly to children。
    - prompt: What experience does the man have?
      options:
        [
          He taught English.,
          He made science videos.,
          He worked as a tour guide.,
          He gave swimming lessons.,
        ]
      answer: D
      explanation: 男士说 I taught swimming at a summer camp。英语是女士的专业。
    - prompt: What will the man do tonight?
      options:
        [
          Write to his teacher.,
          Make a short video.,
          Visit the museum.,
          Prepare for a morning class.,
        ]
      answer: B
      explanation: I will record it tonight 中的 it 指前面提到的 a short video。

- directions: Section C. You will hear a passage and then three questions.
  talk: |
    W: When Laura Chen moved into a tall apartment building, she did not know any of her neighbors.
    W: People shared the elevator every day, but they hardly said a word to each other.
    W: One spring, Laura asked the manager if she could grow tomatoes on the empty roof.
    W: At first he refused, because he was afraid that water would leak into the rooms below.
    W: He changed his mind after she showed him boxes that were designed to hold the water.
    W: Soon a retired bus driver came up to offer advice, and two children asked to plant beans.
    W: Three years later, more than forty families take care of the garden.
    W: It does not produce enough food to save anyone much money.
    W: But Laura says that the real harvest is friendship.
    W: These days, her trip in the elevator is never long enough to finish a conversation.
  questions:
    - prompt: What was the building like when Laura moved in?
      options:
        [
          Its elevator often broke down.,
          Most of its rooms were empty.,
          Its residents seldom talked to each other.,
          Its roof was in need of repair.,
        ]
      answer: C
      explanation: hardly said a word to each other 与 seldom talked 同义。
    - prompt: Why did the manager refuse at first?
      options:
        [
          He worried about water damage.,
          He feared that children might fall.,
          He thought it would cost too much.,
          He had other plans for the roof.,
        ]
      answer: A
      explanation: because 之后给出原因：he was afraid that water would leak into the rooms below。
    - prompt: What does Laura value most about the garden?
      options:
        [
          It saves families money.,
          It provides fresh food.,
          It teaches children about nature.,
          It brings neighbors together.,
        ]
      answer: D
      explanation: 结尾说 the real harvest is friendship，省钱一项已被原文否定。
