export const changedAt = (rows, index, changes) => rows.map((row, at) => (at === index ? { ...row, ...changes } : row));

export const removedAt = (rows, index) => rows.filter((row, at) => at !== index);
