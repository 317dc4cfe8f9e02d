updatedAt: 2027-01-08
basis: 教育部普通高校招生工作规定
entries: []
