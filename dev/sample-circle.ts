import type { NewPost } from "@/api/contract/circle";

/** Has a verified number. Its code is random like any other, and is printed in place of being sent. */
export const TEST_LOGIN = {
  email: "test@zemu.test",
  mobile: "13800000000",
  nickname: "测试同学",
};

export const SAMPLE_COLLEGE = { id: "4141010459", name: "郑州大学" };

interface SampleThread {
  author: string;
  post: NewPost;
  replies?: { author: string; body: string }[];
}

const plain = { collegeId: SAMPLE_COLLEGE.id, kind: "post" } as const;
const review = {
  collegeId: SAMPLE_COLLEGE.id,
  kind: "review",
  campus: "示例校区",
} as const;

/** Invented, as the authors' names say. Oldest first. */
export const SAMPLE_THREADS: SampleThread[] = [
  {
    author: "示例学姐",
    post: {
      ...review,
      category: "dorm",
      rating: 4,
      body: "四人间，上床下桌，有空调和阳台。洗澡要去楼下的浴室，晚上九点以后人少。",
    },
  },
  {
    author: "示例学长",
    post: {
      ...review,
      category: "dorm",
      rating: 3,
      body: "老楼是六人间，柜子偏小，建议带两个收纳箱。好在离教学楼只要五分钟。",
    },
  },
  {
    author: "示例学长",
    post: {
      ...review,
      category: "canteen",
      rating: 5,
      body: "窗口多，十来块钱能吃饱。十二点下课时最挤，晚去二十分钟就不用排队。",
    },
  },
  {
    author: "示例学姐",
    post: {
      ...review,
      category: "teaching",
      rating: 4,
      body: "大一的基础课是大班，专业课老师很愿意答疑。想进实验室可以直接发邮件问。",
    },
  },
  {
    author: "示例新生",
    post: {
      ...plain,
      body: "请问大一要带电脑吗？被褥是自己带好，还是到学校再买？",
    },
    replies: [
      {
        author: "示例学姐",
        body: "电脑军训结束后就用得上。被褥可以提前寄到学校的快递站。",
      },
      {
        author: "示例学长",
        body: "报到那几天有人上门推销电话卡和英语报，都不用理。",
      },
    ],
  },
];
