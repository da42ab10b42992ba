// Redux Toolkit's development checks would take much of these long tests' time.
// It chooses its build when it is loaded, so import this file first.
process.env.NODE_ENV = 'production';
