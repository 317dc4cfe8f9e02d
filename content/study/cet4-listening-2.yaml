- directions: Section A. You will hear a news report and then two questions.
  talk: |
    W: Two college students who got lost on Stone Mountain were found safe early on Monday morning.
    W: They had set out on Sunday in fine weather, but left the path by mistake when thick fog arrived in the afternoon.
    W: With no signal on their phones, they decided to spend the night beside a large rock.
    W: A rescue team noticed the bright orange jacket that they had hung on a tree.
    W: Both students were cold and hungry, but neither needed to go to the hospital.
    W: The police praised them for staying in one place instead of walking in the dark.
  questions:
    - prompt: Why did the two students get lost?
      options:
        [
          They set out after dark.,
          They used an old map.,
          They missed the path in the fog.,
          They were caught in a snowstorm.,
        ]
      answer: C
      explanation: 原文是 left the path by mistake when thick fog arrived。
    - prompt: How did the rescue team find them?
      options:
        [
          By seeing a piece of clothing.,
          By following a phone signal.,
          By hearing their shouts.,
          By noticing smoke from a fire.,
        ]
      answer: A
      explanation: 救援队看到了挂在树上的 bright orange jacket，选项把它概括为 a piece of clothing。

- directions: Section B. You will hear a conversation and then four questions.
  talk: |
    M: Good morning. This is the student housing office. How can I help you?
    W: Hello. I would like to move to a different room next term.
    M: I see. Are you having trouble with your roommate?
    W: Not at all. But our window faces the main road, and the traffic keeps me awake.
    M: Let me check. There is a single room in Lake House, and a shared room in Garden House.
    W: A single room sounds wonderful. How much is it?
    M: It costs forty dollars more each week. The shared room is the same price as yours.
    W: Oh, I can't afford that. I am saving for a new computer. Is Garden House quiet?
    M: Very quiet. The only problem is that it is half an hour on foot from the classrooms.
    W: That doesn't matter. I have a bicycle. Can I sign for it today?
    M: We ask everyone to look at the room before signing. Are you free tomorrow afternoon?
    W: Yes. My last class ends at three.
    M: Good. I will meet you at the front door at four.
  questions:
    - prompt: Why does the woman want to change rooms?
      options:
        [
          Her roommate stays up late.,
          Her window is broken.,
          Her rent has gone up.,
          Her room is too noisy.,
        ]
      answer: D
      explanation: 窗户朝着大路，the traffic keeps me awake。她否认了与室友有矛盾。
    - prompt: What is the woman saving money for?
      options: [A bicycle., A computer., A single room., A summer course.]
      answer: B
      explanation: 原文是 I am saving for a new computer。自行车她已经有了。
    - prompt: What is the disadvantage of Garden House?
      options:
        [
          It is far from the classrooms.,
          It is beside a main road.,
          It costs more each week.,
          It has nowhere to keep bicycles.,
        ]
      answer: A
      explanation: The only problem 之后是答案：half an hour on foot from the classrooms。
    - prompt: What will the woman do at four tomorrow?
      options:
        [
          Attend her last class.,
          Move her belongings.,
          Go to see the room.,
          Call the housing office.,
        ]
      answer: C
      explanation: 签约前要先 look at the room，两人约在四点。三点是下课时间。

- directions: Section C. You will hear a passage and then three questions.
  talk: |
    M: Many students prepare for an exam by reading their notes again and again.
    M: This method is popular because it feels easy, and the words soon look familiar.
    M: However, recognizing an idea on the page is not the same as remembering it in an exam.
    M: A better way is to close the book and write down everything you can remember.
    M: Then open it and check what you have missed.
    M: You will make mistakes, but they are useful, because they show you where to spend your time.
    M: It also matters when you study.
    M: Three short periods on different days usually do more good than one long evening.
    M: Each time you bring back something that you have nearly forgotten, the memory grows stronger.
    M: So if studying feels a little difficult, do not give up. It may be a sign that you are learning.
  questions:
    - prompt: Why do many students keep reading their notes?
      options:
        [
          Their teachers advise it.,
          It seems to take little effort.,
          They have no textbooks.,
          It helps them find mistakes.,
        ]
      answer: B
      explanation: it feels easy 与 seems to take little effort 同义。
    - prompt: Why does the speaker say mistakes are useful?
      options:
        [
          They make students more patient.,
          They are easy to remember.,
          They make exams feel familiar.,
          They show what needs more work.,
        ]
      answer: D
      explanation: 原文是 they show you where to spend your time。
    - prompt: What does the speaker suggest about study time?
      options:
        [
          Studying only in the evening.,
          Starting with the easiest subject.,
          Spreading it over several days.,
          Making each period as long as possible.,
        ]
      answer: C
      explanation: Three short periods on different days 比 one long evening 更有效。
