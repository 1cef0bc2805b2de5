/** Calls `raiseFault` in one call of a method: `timing` is before or after the call takes effect. */
exports.injectFault = (target, { methodName, callIndex = 0, timing }, raiseFault) => {
  const callOriginal = target[methodName].bind(target);
  let callCount = 0;
  target[methodName] = async (...parameters) => {
    if (callCount++ !== callIndex) return callOriginal(...parameters);
    if (timing === 'after') await callOriginal(...parameters);
    return raiseFault();
  };
};
