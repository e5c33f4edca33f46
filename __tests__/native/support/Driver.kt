// Takes the place of RealShellModule.kt on a plain JVM: calls come in on stdin and events go out on stdout.
import expo.modules.realshell.core.ShellRoot
import expo.modules.realshell.core.Shells
import java.io.File
import java.io.FileOutputStream
import java.util.Base64

object Events : Shells.Listener {
  override fun onData(id: Int, bytes: ByteArray) = println("data $id ${Base64.getEncoder().encodeToString(bytes)}")

  override fun onExit(id: Int, code: Int) = println("exit $id $code")

  override fun onRunning(anyRunning: Boolean) = println("running 0 $anyRunning")
}

fun main(arguments: Array<String>) {
  val (phone, programs, userId) = arguments
  val root = ShellRoot(File(phone, "data"), File(programs), userId.toInt()) { File(phone, "assets/$it").readText() }
  val shells = Shells(root, Events)
  // Each call is answered on a named pipe, so that the test can wait for it as JavaScript waits for Expo.
  val replies = FileOutputStream(File(phone, "replies"))
  for (line in generateSequence(::readLine)) {
    val words = line.split(" ")
    fun number(index: Int) = words[index].toInt()
    val outcome = runCatching {
      when (words[0]) {
        "spawn" -> shells.spawn(number(1), words[2], number(3), number(4), number(5))
        "write" -> shells.write(number(1), Base64.getDecoder().decode(words[2]))
        "resize" -> shells.resize(number(1), number(2), number(3))
        "kill" -> shells.kill(number(1), words[2])
        "acknowledge" -> shells.acknowledge(number(1), number(2))
        "hasJobs" -> shells.hasJobs(number(1))
        "linkCommands" -> root.linkCommands()
        "useNameServers" -> root.useNameServers(words.drop(1))
        "hangUpAll" -> shells.hangUpAll()
        else -> error("Unknown call: $line")
      }
    }
    replies.write("${outcome.exceptionOrNull() ?: outcome.getOrNull() as? Boolean ?: ""}\n".toByteArray())
  }
}
