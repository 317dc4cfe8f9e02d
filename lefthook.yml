pre-commit:
  parallel: true
  jobs:
    - name: lint
      glob: "*.{js,mts,ts,tsx}"
      run: npx eslint --no-warn-ignored {staged_files}
    - name: format
      run: npx prettier --check --ignore-unknown {staged_files}

commit-msg:
  jobs:
    - name: subject
      run: "head -n 1 {1} | grep -Eq '^((feat|fix|perf|refactor|test|docs|build|ci|style|chore)(\\(.+\\))?!?: |Merge |Revert )'"
      fail_text: 'Start the subject with its type, as in "fix: keep the typed rank".'

pre-push:
  jobs:
    - run: npm run lint && npm run typecheck
